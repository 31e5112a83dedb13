.choice {
  border-radius: var(--kv-radius-control);

  &:hover,
  &:active {
    background: var(--kv-field);
  }

  &.current {
    background: var(--kv-action-soft);
  }

  &:not(.current) ion-icon {
    visibility: hidden;
  }
}

.name {
  display: flex;
  gap: 8px;
  align-items: center;
  width: 100%;
  min-height: 48px;
  padding: 4px 10px;
  font: inherit;
  color: var(--kv-ink);
  text-align: start;
  cursor: pointer;
  background: none;

  &[aria-pressed='true'] {
    font-weight: 600;
  }

  &:disabled {
    cursor: default;
    opacity: 0.5;
  }

  ion-icon {
    flex: none;
    font-size: 20px;
    color: var(--kv-action);
  }
}

.cluster {
  padding: 0 10px 12px;
}
