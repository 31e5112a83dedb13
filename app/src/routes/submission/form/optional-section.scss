summary {
  display: flex;
  gap: 0.5rem;
  align-items: center;
  min-height: 3.25rem;
  padding: 0.5rem 1rem;
  list-style: none;
  cursor: pointer;

  &::-webkit-details-marker {
    display: none;
  }

  &:active {
    background: var(--kv-field);
  }

  b {
    font-weight: 600;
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
  padding: 0.25rem 1rem 1rem;
}
