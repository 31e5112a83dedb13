:host {
  display: grid;
  container-type: inline-size;
  gap: 6px;
  padding-inline: 4px;
}

ol {
  display: flex;
  margin: 0;
  padding: 0;
  list-style: none;
}

li {
  display: flex;
  align-items: center;
  color: var(--kv-muted);

  &:not(:last-child) {
    flex: 1 1 auto;

    &::after {
      flex: 1;
      height: 2px;
      background: var(--kv-line);
      content: '';
    }
  }
}

.dot {
  display: grid;
  place-items: center;
  width: 1.5rem;
  height: 1.5rem;
  border-radius: 50%;
  background: var(--kv-line);
  font-size: 0.75rem;
  font-weight: 600;
  --ionicon-stroke-width: 64px;
}

[aria-current] {
  color: var(--kv-ink);
  font-weight: 600;

  .dot {
    background: var(--kv-action-fill);
    color: var(--kv-on-action);
  }
}

li.passed .dot,
li.passed:not(:last-child)::after {
  background: var(--kv-done);
  color: var(--kv-surface);
}

p {
  min-height: 1lh;
}

// In em, since large text leaves no room for the names on a desktop either.
@container (width < 62em) {
  .name {
    display: none;
  }
}

@container (width >= 62em) {
  .name {
    padding-inline: 8px 12px;
    font-size: 0.875rem;
  }

  li:not(:last-child)::after {
    margin-right: 12px;
  }

  p {
    display: none;
  }
}
