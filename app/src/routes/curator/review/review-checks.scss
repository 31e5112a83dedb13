:host {
  gap: 0;
}

label,
button {
  display: flex;
  gap: 0.625rem;
  align-items: center;
  width: 100%;
  min-height: 2.75rem;
  cursor: pointer;
}

input {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  margin: 0;
  accent-color: var(--kv-done);
}

button {
  padding: 0;
  background: none;
  color: var(--kv-action);
  font: inherit;

  &:active {
    opacity: 0.6;
  }

  b,
  ion-icon {
    flex: none;
  }
}

.evidence {
  margin-block: 1rem 0.25rem;
}
