.split {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 20px;

  @media (min-width: 992px) {
    grid-template-columns: minmax(0, 1fr) min(24rem, 40%);
  }
}

.segments {
  display: flex;
  overflow-x: auto;
  scrollbar-width: none;
  margin-bottom: -10px;

  button {
    flex: 1 0 auto;
    padding-inline: 12px;
    outline-offset: -2px;
    min-height: 44px;
    border-bottom: 2px solid transparent;
    color: var(--kv-muted);
    font-weight: 600;

    &[aria-pressed='true'] {
      border-color: var(--kv-action);
      color: var(--kv-action);
    }

    &:active {
      background: var(--kv-pressed);
    }
  }
}
