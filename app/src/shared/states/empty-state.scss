:host {
  display: grid;
  justify-items: center;
  gap: 0.5rem;
  max-width: 26rem;
  margin-inline: auto;
  padding: 2.5rem 1rem;
  text-align: center;
}

ion-icon {
  margin-bottom: 0.5rem;
  padding: 1.125rem;
  border-radius: 1.25rem;
  background: var(--kv-action-soft);
  color: var(--kv-action);
  font-size: 2rem;
}

h2 {
  font-size: 1.125rem;
  text-wrap: balance;
}

.cluster {
  justify-content: center;
  margin-top: 0.75rem;

  &:empty {
    display: none;
  }
}
