input[type='search'] {
  background-color: var(--kv-surface);
}

.tools {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 1rem;
  padding: 0.25rem 1rem 0.25rem 0.9375rem;
  font-size: 0.875rem;
}

.tick {
  flex-basis: 9rem;
  gap: 1.0625rem;
}

.icon-btn {
  margin-top: 0.25rem;
  color: var(--kv-muted);
  font-size: 1.125rem;
}

// A mouse cannot swipe the row.
@media (min-width: 992px) {
  .pills {
    flex-wrap: wrap;
  }
}
