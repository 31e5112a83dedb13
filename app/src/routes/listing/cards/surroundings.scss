:host {
  container-type: inline-size;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 0;
  font-weight: 400;
  text-align: start;
}

thead th {
  padding-block: 6px;
  vertical-align: baseline;
}

td,
thead th + th {
  width: 22%;
  padding-inline: 4px 8px;
  text-align: end;
}

td {
  font-weight: 600;
  font-variant-numeric: tabular-nums;

  &.absent {
    font-size: 0.75rem;
    font-weight: 400;
    color: var(--kv-muted);
  }
}

tbody tr {
  position: relative;
  border-top: 1px solid var(--kv-line);

  &.chosen,
  &:has(button:active) {
    background: var(--kv-action-soft);
  }
}

.kind {
  display: flex;
  gap: 10px;
  align-items: center;
  width: 100%;
  min-height: 44px;
  padding: 0 0 0 8px;
  font: inherit;
  color: inherit;
  text-align: start;
  overflow-wrap: anywhere;
  background: none;
}

ion-icon {
  flex: none;
  font-size: 18px;
  color: var(--kv-muted);
}

button.kind {
  cursor: pointer;

  ion-icon {
    color: var(--kv-action);
  }

  // The whole row takes the tap.
  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }
}

// With large text, the counts go under their name.
@container (width < 16rem) {
  tr {
    display: grid;
    grid-template-columns: 1fr 1fr;
  }

  th:first-child {
    grid-column: 1 / -1;
  }

  td,
  thead th + th {
    width: auto;
  }
}
