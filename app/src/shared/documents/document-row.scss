:host {
  display: flex;
  align-items: center;
}

.list-row {
  min-width: 0;
  padding-inline: 0;
  border: 0;

  ion-icon {
    flex: none;
    color: var(--kv-action);
    font-size: 1.5rem;
  }
}

b {
  display: block;
  font-weight: 600;
}
