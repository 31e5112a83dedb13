table {
  width: 100%;
  border-spacing: 0;
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
}

th,
td {
  padding: 0 8px;
  font-weight: inherit;
  text-align: left;
}

thead th {
  color: var(--kv-muted);
  font-size: 0.8125rem;
  font-weight: 500;
}

tbody > tr > * {
  box-shadow: inset 0 1px var(--kv-line);
}

tbody > tr:has(:checked) {
  background: var(--kv-action-soft);
}

.figure {
  text-align: right;
}

.ticking {
  width: 44px;
  padding: 0;

  label {
    display: grid;
    place-items: center;
    min-height: var(--row, 44px);
    cursor: pointer;
  }
}
