:host {
  outline: none;
  scroll-margin-top: 1rem;
}

.card {
  gap: 4px;
}

.others {
  margin: 8px 0 -4px;
  padding-top: 10px;
  border-top: 1px solid var(--kv-line);
}

.mine {
  border-color: var(--kv-action);
  color: var(--kv-action);
  font-weight: 600;
}
