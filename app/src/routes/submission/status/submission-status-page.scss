.subject {
  display: flex;
  flex-wrap: wrap;
  gap: 14px;
  align-items: center;
  color: inherit;
  text-decoration: none;

  &:active {
    background: var(--kv-field);
  }

  .grow {
    --lines: 4;
    display: grid;
    flex-basis: 9rem;
    grid-template-columns: minmax(0, 1fr);
    gap: 2px;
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
  width: 88px;
  height: 88px;
  overflow: hidden;
  border-radius: var(--kv-radius-control);
  background: var(--kv-field);
}

.sum {
  font-size: 1.0625rem;
}
