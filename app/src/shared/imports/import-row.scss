:host {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  padding: 12px 16px;
}

.headline {
  flex-wrap: wrap;
  row-gap: 0;
}

.headline > .truncate {
  flex-basis: 8rem;
}

.sum {
  white-space: nowrap;
}

.note {
  justify-self: start;
  padding: 3px 8px;
  border-radius: 0.5rem;
  background: var(--kv-field);
}
