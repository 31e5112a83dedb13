.pills {
  margin: 0;
  padding: 0.5rem 0.75rem;
}

.set {
  color: var(--kv-action);
  background: var(--kv-action-soft);
  border-color: transparent;
}

.truncate {
  max-width: 14rem;
}

kv-location-hint {
  margin: 0 0.75rem 0.5rem;
}
