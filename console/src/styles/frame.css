* {
  box-sizing: border-box;
}

:where(h1, h2, h3, p, ol, ul, dl, dd, blockquote, fieldset) {
  margin: 0;
}

body {
  margin: 0;
  background: var(--screen);
  color: var(--text);
  font: 500 1rem/1.45 var(--font);
  overflow-wrap: break-word;
}

h1 {
  font-size: clamp(1.375rem, 3vw, 1.75rem);
  font-weight: 900;
  line-height: 1.25;
}

h2 {
  font-size: 1.125rem;
  font-weight: 900;
}

h3 {
  font-size: 0.875rem;
}

a {
  color: inherit;
  font-weight: 700;
  text-decoration-color: var(--outline);
  text-underline-offset: 3px;
}

a:hover {
  text-decoration-color: var(--red-text);
}

:focus-visible {
  outline: 2px solid var(--gold);
  outline-offset: 2px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

.frame {
  display: grid;
  grid-template-columns: 18rem minmax(0, 1fr);
  gap: 32px;
  max-width: 100rem;
  padding: 16px 32px 16px 16px;
}

.frame > main {
  padding: 16px 0 32px;
}

.mail-warning {
  margin-bottom: 16px;
  padding: 10px 14px;
  border: 1px solid var(--gold);
  border-radius: 13px;
}

.mail-warning strong {
  color: var(--gold);
}

.skip:not(:focus),
.unseen {
  position: absolute;
  clip-path: inset(50%);
  width: 1px;
  overflow: hidden;
  white-space: nowrap;
}

.skip:focus {
  position: fixed;
  z-index: 2;
}

.sidebar {
  position: sticky;
  top: 16px;
  display: flex;
  flex-direction: column;
  gap: 16px;
  height: calc(100dvh - 32px);
  padding: 12px;
  overflow-y: auto;
  border: 1px solid var(--hairline);
  border-radius: 24px;
  background: var(--card);
}

.brand {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 8px;
}

.sidebar .brand {
  padding: 8px 8px 0;
}

.brand strong {
  color: var(--red-text);
  font-size: 1.375rem;
  font-weight: 900;
}

.sidebar nav {
  display: grid;
  gap: 4px;
}

.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 8px;
  border: 1px solid transparent;
  border-radius: 18px;
  line-height: 1.3;
  text-decoration: none;
}

.sidebar nav a:hover {
  background: var(--chip);
}

.sidebar nav a.active {
  border-color: var(--rule);
  background: var(--soft);
}

.sidebar .icon {
  flex: none;
  width: 36px;
  height: 36px;
  padding: 9px;
  border-radius: 50%;
  background: var(--chip);
}

.sidebar .active .icon,
.sidebar .count {
  background: var(--accent);
  color: var(--on-accent);
}

.sidebar .hint {
  display: block;
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 500;
}

.sidebar .count {
  padding: 2px 8px;
  border-radius: 13px;
  font-size: 0.875rem;
}

.account,
.look {
  display: grid;
  gap: 8px;
}

.account {
  margin-top: auto;
}

.look {
  grid-template-columns: repeat(auto-fit, minmax(min(11rem, 100%), 1fr));
}

.card.entrance {
  width: min(28rem, 100% - 32px);
  margin: 10vh auto 32px;
  padding: 24px;
}

.page-head {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.page-head > * {
  min-width: 0;
}

@media (width < 60rem) {
  .frame {
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
    padding: 12px;
  }

  .sidebar {
    position: static;
    height: auto;
  }

  .sidebar nav {
    grid-template-columns: repeat(auto-fit, minmax(min(12rem, 100%), 1fr));
  }

  .sidebar .hint,
  .sidebar .brand .muted,
  .sidebar.folded :is(nav, .account),
  .sidebar.folded + main .mail-warning span {
    display: none;
  }

  .sidebar .brand {
    padding-top: 0;
  }
}

@media (width >= 60rem) {
  .sidebar .menu {
    display: none;
  }
}

@media print {
  .frame {
    display: block;
    padding: 0;
  }

  .sidebar,
  .skip,
  .no-print {
    display: none !important;
  }
}

/* A small phone with large text: words get the room that ornament had. */
@media (width < 16rem) {
  body {
    font-size: 0.875rem;
  }

  h1,
  h2 {
    font-size: 1rem;
  }

  .sidebar .icon {
    display: none;
  }

  body .player {
    flex-wrap: wrap;
  }

  body .card {
    padding: 12px 10px;
  }

  body dialog {
    width: calc(100% - 16px);
    max-width: none;
    padding: 12px;
  }
}
