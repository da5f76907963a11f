button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 4px 16px;
  border: 1px solid var(--outline);
  border-radius: 13px;
  background: none;
  font-size: 0.875rem;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  background: var(--chip);
}

.button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.button.primary:hover {
  background: var(--chosen);
}

.button.danger {
  color: var(--red-text);
}

.button:active,
.button:disabled,
.button[aria-disabled='true'] {
  opacity: 0.7;
}

.switch {
  display: flex;
  padding: 2px;
  border-radius: 13px;
  background: var(--chip);
}

.switch button {
  flex: 1;
  min-height: 40px;
  border: 1px solid transparent;
  border-radius: 11px;
  background: none;
  color: var(--muted);
  font-size: 0.875rem;
  cursor: pointer;
}

.switch [aria-pressed='true'] {
  border-color: var(--outline);
  background: var(--card);
  color: var(--text);
  font-weight: 700;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

.field {
  display: grid;
  align-content: start;
  gap: 4px;
  min-width: 0;
}

.field label,
legend {
  font-size: 0.875rem;
  font-weight: 700;
}

.field :is(input, select, textarea) {
  width: 100%;
  min-width: 0;
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: 13px;
  background: var(--chip);
}

.field textarea {
  resize: vertical;
}

.field [aria-invalid='true'] {
  border-color: var(--red-text);
}

.error {
  color: var(--red-text);
  font-size: 0.875rem;
  font-weight: 700;
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid var(--hairline);
  border-radius: 13px;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.choice:hover {
  background: var(--chip);
}

.choice:has(:checked) {
  border-color: var(--rule);
  background: var(--soft);
}

.choice input {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--red-text);
}

.search {
  display: grid;
  grid-template-columns: minmax(0, 32rem) max-content;
  align-items: end;
  gap: 8px;
}

.search .button {
  margin-bottom: 4px;
}

dialog {
  width: min(32rem, 100% - 32px);
  padding: 24px;
  border: 1px solid var(--rule);
  border-radius: 24px;
  background: var(--card);
  color: var(--text);
}

dialog::backdrop {
  background: rgb(0 0 0 / 70%);
}

@media (width < 16rem) {
  .choice {
    flex-direction: column;
    align-items: start;
    gap: 4px;
    padding: 8px;
  }
}
