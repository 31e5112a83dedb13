.choice {
  display: flex;
  align-items: center;
  border-radius: var(--kv-radius-control);

  &:hover,
  &:active {
    background: var(--kv-field);
  }

  &.current {
    font-weight: 600;
    background: var(--kv-action-soft);
  }

  &:not(.current) ion-icon {
    visibility: hidden;
  }
}

.name {
  display: flex;
  gap: 0.5rem;
  align-items: center;
  min-height: 3rem;
  padding: 0 0.625rem;
  font: inherit;
  color: var(--kv-ink);
  text-align: start;
  cursor: pointer;
  background: none;

  &:disabled {
    cursor: default;
    opacity: 0.5;
  }

  ion-icon {
    flex: none;
    font-size: 1.25rem;
    color: var(--kv-action);
  }
}
