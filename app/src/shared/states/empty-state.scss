:host {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  justify-items: center;
  gap: 0.5rem;
  max-width: 26rem;
  margin-inline: auto;
  padding: 40px 16px;
  text-align: center;
}

ion-icon {
  margin-bottom: 0.5rem;
  padding: 18px;
  border-radius: 20px;
  background: var(--kv-action-soft);
  color: var(--kv-action);
  font-size: 32px;
}

:host > * {
  max-width: 100%;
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
