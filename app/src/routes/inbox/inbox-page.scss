.list-row {
  align-items: start;
  padding-block: 0.75rem;

  > ion-icon {
    box-sizing: content-box;
    padding: 8px;
    border-radius: 50%;
    background: var(--kv-field);
  }
}

.unread {
  > ion-icon {
    background: var(--kv-action-fill);
    color: var(--kv-on-action);
  }

  .headline {
    font-weight: 700;
  }
}

.line {
  font-size: 0.875rem;
}
