summary {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 0.25rem 0.5rem;
  align-items: center;
  min-height: 3.25rem;
  padding: 0.5rem 16px;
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
  padding: 0.25rem 16px 16px;
}
