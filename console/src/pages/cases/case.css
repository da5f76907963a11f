.case {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 24px;
}

@media (width >= 78rem) {
  .case {
    grid-template-columns: minmax(0, 1fr) 22rem;
  }
}

.statement {
  padding-top: 12px;
  border-top: 1px solid var(--hairline);
}

.tiles {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 14rem));
  gap: 0 8px;
}

.tile {
  display: grid;
  grid-row: span 3;
  grid-template-rows: subgrid;
  align-items: center;
  gap: 0;
  overflow-wrap: anywhere;
  padding: 8px;
  border: 1px solid var(--outline);
  border-radius: 13px;
  background: var(--chip);
  font-size: 0.75rem;
  text-align: center;
}

.tile strong {
  font-size: 2.375rem;
  font-weight: 900;
  line-height: 1.15;
}

.tile small {
  font-size: 1.125rem;
}

.carom .tile {
  background: var(--white-ball);
  color: var(--on-ball);
}

.carom .tile.yellow {
  background: var(--yellow-ball);
}

.scoresheet {
  max-width: 28.5rem;
}

.scoresheet svg {
  border: 1px solid var(--hairline);
  border-radius: 13px;
  background: var(--on-ball);
}

.scoresheet .white {
  --ball: var(--white-ball);
}

.scoresheet .yellow {
  --ball: var(--yellow-ball);
}

.scoresheet line {
  stroke: var(--rule);
  stroke-dasharray: 4 5;
}

.scoresheet polyline {
  fill: none;
  stroke: var(--ball);
  stroke-width: 2;
  stroke-linejoin: round;
}

.scoresheet [role='group'] {
  overflow-x: auto;
}

.scoresheet table {
  width: 100%;
  min-width: 17rem;
  border-spacing: 2px;
  font-size: 0.875rem;
  text-align: center;
  table-layout: fixed;
}

.scoresheet th {
  color: var(--muted);
  font-size: 0.75rem;
}

.scoresheet tr > :last-child {
  width: 3rem;
  font-weight: 900;
}

.scoresheet td:not(:empty) {
  border: 1px solid var(--outline);
  border-radius: 4px;
  background: var(--ball);
  color: var(--on-ball);
}

.timeline {
  padding: 0;
  font-size: 0.875rem;
  list-style: none;
  overflow-wrap: anywhere;
}

.timeline li {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  gap: 0 12px;
  margin-left: 5px;
  padding: 6px 0 6px 20px;
  border-left: 2px solid var(--hairline);
}

.timeline li::before {
  position: absolute;
  top: 0.7rem;
  left: -6px;
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: var(--outline);
  content: '';
}

.timeline time {
  min-width: min(9.5rem, 100%);
  color: var(--muted);
}

.timeline span {
  flex: 1 1 12rem;
}

.timeline .evidence::before {
  background: var(--gold);
}

.timeline .evidence {
  color: var(--gold);
}

.timeline .start::before {
  background: var(--rule);
}

.timeline .start {
  color: var(--red-text);
  font-weight: 900;
}

@media (width < 16rem) {
  .tiles {
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
  }

  .timeline li {
    margin-left: 0;
    padding-left: 8px;
  }
}
