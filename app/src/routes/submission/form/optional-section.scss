summary {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 4px 8px;
  align-items: center;
  min-height: 52px;
  padding: 8px 16px;
  outline-offset: -2px;
  list-style: none;
  cursor: pointer;

  &::-webkit-details-marker {
    display: none;
  }

  &:active {
    background: var(--kv-field);
  }

  b {
    flex-basis: 7rem;
  }
}

ion-icon {
  color: var(--kv-muted);
  transition: rotate 0.15s;
}

[open] ion-icon {
  rotate: 180deg;
}

.content {
  padding: 4px 16px 16px;
}
