// A table of figures that scrolls sideways under its first column.
.scroller {
  position: relative;
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
}

th,
td {
  padding: 0.5rem 0 0.5rem 0.75rem;
  text-align: right;
}

th {
  color: var(--kv-muted);
  font-size: 0.8125rem;
  font-weight: 500;
}

td {
  white-space: nowrap;
}

tbody tr {
  border-top: 1px solid var(--kv-line);
}

tr > :first-child {
  position: sticky;
  left: 0;
  padding-inline: 0 0.25rem;
  background: var(--kv-surface);
  text-align: left;
}

.best {
  color: var(--kv-done);
  font-weight: 700;
}
