:host {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  background: var(--kv-ground);
  border-radius: var(--kv-radius);
  box-shadow: var(--kv-shadow);
}

header {
  display: flex;
  align-items: center;
  padding-left: 0.875rem;
}

.cards {
  padding: 0 0.375rem;
  overflow-y: auto;
}

kv-listing-card {
  margin-bottom: 0.375rem;
}
