.pills {
  margin: 0;
  padding: 8px 12px;
}

.set {
  color: var(--kv-action);
  background: var(--kv-action-soft);
  border-color: transparent;
}

.truncate {
  max-width: 17rem;
}

kv-location-hint {
  margin: 0 12px 8px;
}
