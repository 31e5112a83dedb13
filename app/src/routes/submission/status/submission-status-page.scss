.subject {
  display: flex;
  flex-wrap: wrap;
  gap: 0.875rem;
  align-items: center;
  color: inherit;
  text-decoration: none;

  &:active {
    background: var(--kv-field);
  }

  .grow {
    display: grid;
    flex-basis: 9rem;
    grid-template-columns: minmax(0, 1fr);
    gap: 0.125rem;
  }

  kv-status-chip {
    justify-self: start;
  }
}

kv-photo {
  height: 100%;
}

.cover {
  flex: none;
  width: 5.5rem;
  height: 5.5rem;
  overflow: hidden;
  border-radius: var(--kv-radius-control);
  background: var(--kv-field);
}

.sum {
  font-size: 1.0625rem;
}
