.totals {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

button {
  display: grid;
  flex: 1;
  padding: 8px 10px;
  border-radius: var(--kv-radius-control);
  background: var(--kv-field);
  text-align: left;
  white-space: nowrap;

  &[aria-pressed='true'] {
    background: var(--kv-action-soft);
    box-shadow: inset 0 0 0 1.5px var(--kv-action);
    color: var(--kv-action);
  }
}
