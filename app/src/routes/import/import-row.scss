:host {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.25rem;
  padding: 0.75rem 1rem;
}

.headline {
  flex-wrap: wrap;
  row-gap: 0;
}

.sum {
  white-space: nowrap;
}

.note {
  justify-self: start;
  padding: 0.1875rem 0.5rem;
  border-radius: 0.5rem;
  background: var(--kv-field);
}
