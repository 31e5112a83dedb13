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
    inset: 9px 9px auto auto;
    width: 38px;
    height: 38px;
    border-radius: 50%;
    background: var(--kv-surface);
  }

  input {
    position: absolute;
    inset: 17px 17px auto auto;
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
