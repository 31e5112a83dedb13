ol {
  margin: 0;
  padding: 0;
  list-style: none;
}

li {
  --dot: var(--kv-line);

  position: relative;
  display: grid;
  padding: 0 0 14px 24px;

  &::before,
  &:not(:last-child)::after {
    content: '';
    position: absolute;
  }

  &::before {
    inset: 0.3125rem auto auto 0;
    width: 0.75rem;
    height: 0.75rem;
    border-radius: 50%;
    background: var(--dot);
  }

  &::after {
    inset: 1.3125rem auto -0.0625rem 0.3125rem;
    width: 2px;
    background: var(--kv-line);
  }

  &:last-child {
    padding-bottom: 0;
  }
}

[data-status='in_review'] {
  --dot: var(--kv-waiting);
}

[data-status='returned'] {
  --dot: var(--kv-danger);
}

[data-status='published'] {
  --dot: var(--kv-done);
}

li p {
  margin: 6px 0 0;
  padding: 8px 12px;
  border-radius: var(--kv-radius-control);
  background: var(--kv-field);
}
