.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}

.stack.tight {
  gap: 6px;
}

.stack.wide {
  gap: 24px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.row.spread {
  justify-content: space-between;
}

.row.end {
  justify-content: end;
}

.grow {
  flex: 1 1 auto;
  min-width: 0;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(16rem, 100%), 1fr));
  gap: 12px;
}

.pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

/* Both inputs stay level when one label takes two lines. */
.pair > .field {
  grid-row: span 3;
  grid-template-rows: subgrid;
}

.pair label {
  align-self: end;
}

.block {
  display: block;
}

.muted {
  color: var(--muted);
}

.small {
  font-size: 0.875rem;
}

.ruled {
  padding-bottom: 4px;
  border-bottom: 1px solid var(--rule);
}

.card {
  padding: 16px;
  border: 1px solid var(--hairline);
  border-radius: 18px;
  background: var(--card);
}

.card.glow {
  border-color: var(--rule);
  box-shadow: 0 0 24px var(--soft);
}

.empty {
  padding: 24px;
  border: 1px dashed var(--outline);
  border-radius: 18px;
  color: var(--muted);
  text-align: center;
}

blockquote,
.typed {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

blockquote {
  padding-left: 12px;
  border-left: 3px solid var(--outline);
}

.badge {
  --tone: var(--muted);
  display: inline-block;
  width: fit-content;
  padding: 2px 12px;
  border: 1px solid color-mix(in srgb, var(--tone) 45%, transparent);
  border-radius: 13px;
  background: color-mix(in srgb, var(--tone) 9%, var(--card));
  color: var(--tone);
  font-size: 0.875rem;
  font-weight: 700;
}

.badge.red {
  --tone: var(--red-text);
}

.badge.gold {
  --tone: var(--gold);
}

.badge.green {
  --tone: var(--win);
}

.player {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  color: var(--text);
}

.player a {
  position: relative;
  overflow-wrap: anywhere;
}

.player .category {
  flex: none;
  min-width: 1.5rem;
  padding: 0 4px;
  border-radius: 8px;
  background: var(--soft);
  color: var(--red-text);
  font-size: 0.875rem;
  font-weight: 900;
  line-height: 1.5rem;
  text-align: center;
}

.player .mark {
  flex: none;
  color: var(--gold);
}

.table {
  width: 100%;
  border: 1px solid var(--hairline);
  border-radius: 18px;
  border-spacing: 0;
  background: var(--card);
}

.table :is(th, td) {
  padding: 12px 16px;
  text-align: left;
}

.table th {
  color: var(--muted);
  font-size: 0.875rem;
}

.table td {
  border-top: 1px solid var(--hairline);
}

.table tr {
  position: relative;
}

.table tr:has(.whole-row):hover {
  background: var(--chip);
}

.whole-row::after {
  position: absolute;
  inset: 0;
  content: '';
}

@media (width < 48rem) {
  .table,
  .table :is(tbody, tr, td) {
    display: block;
    overflow-wrap: anywhere;
  }

  .table thead {
    display: none;
  }

  .table tr + tr {
    border-top: 1px solid var(--hairline);
  }

  .table td {
    padding: 8px 16px;
    border: 0;
  }

  .table td::before {
    color: var(--muted);
    font-size: 0.75rem;
    content: attr(data-title);
  }
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 28px;
}

.figures dt {
  color: var(--muted);
  font-size: 0.75rem;
}

.figures dd {
  font-weight: 900;
}

.reported {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 24px;
  padding: 8px 12px;
  border-radius: 13px;
  background: var(--chip);
}
