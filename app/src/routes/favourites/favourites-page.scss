li {
  position: relative;
}

.choice {
  position: absolute;
  z-index: 2;
  inset: 0;
  cursor: pointer;

  // A disc that takes the heart's place.
  &::before {
    content: '';
    position: absolute;
    inset: 0.375rem 0.375rem auto auto;
    width: 2.75rem;
    height: 2.75rem;
    border-radius: 50%;
    background: var(--kv-surface);
  }

  input {
    position: absolute;
    inset: 1rem 1rem auto auto;
    width: 1.5rem;
    height: 1.5rem;
    margin: 0;
    accent-color: var(--kv-action-fill);
  }
}

.gone {
  display: flex;
  flex-flow: row wrap;
  gap: 0.75rem;
  place-content: center;
  align-items: center;
  border: 1px dashed var(--kv-line);
  background: var(--kv-field);
  color: var(--kv-muted);

  .grow {
    flex-basis: 12rem;
  }

  ion-icon {
    font-size: 1.5rem;
  }
}
