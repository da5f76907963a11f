.hall-amenities {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(13rem, 100%), 1fr));
  gap: 8px;
}

.import-lines {
  max-height: 20rem;
  margin: 0;
  padding-left: 36px;
  overflow-y: auto;
  overflow-wrap: anywhere;
}

/* Paper is white in either theme, and scanners want dark on light. */
.poster {
  display: grid;
  gap: 24px;
  justify-items: center;
  max-width: 180mm;
  padding: 32px 24px;
  border: 4px solid var(--accent);
  border-radius: 24px;
  background: var(--white-ball);
  color: var(--on-ball);
  overflow-wrap: anywhere;
  text-align: center;
  break-inside: avoid;
}

.poster .brand-name {
  color: var(--accent);
  font-size: 2.5rem;
  font-weight: 900;
}

.poster h2 {
  font-size: 2rem;
}

.poster strong {
  display: block;
  font-size: 1.5rem;
}

.poster svg {
  width: min(100mm, 100%);
  height: auto;
}

@media print {
  :root:has(.poster) {
    --screen: var(--white-ball);
    color-scheme: light;
  }

  :root:has(.poster) .page-head {
    display: none;
  }

  .poster {
    margin: auto;
  }
}
