input[type='search'] {
  background-color: var(--kv-surface);
}

.tools {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 16px;
  padding: 4px 16px 4px 15px;
  font-size: 0.875rem;
}

.tick {
  flex-basis: 9rem;
  gap: 17px;
}

.icon-btn {
  margin-top: 4px;
  color: var(--kv-muted);
  font-size: 1.125rem;
}

// A mouse cannot swipe the row.
@media (min-width: 992px) {
  .pills {
    flex-wrap: wrap;
  }
}
