.column {
  width: 100%;
  max-width: 46rem;
  margin-inline: auto;
}

.segments {
  display: flex;
  overflow-x: auto;
  scrollbar-width: none;
  margin-bottom: -10px;

  @media (min-width: 992px) {
    margin: 0 16px 0 0;
  }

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
