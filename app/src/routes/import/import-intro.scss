.drop {
  justify-items: center;
  padding: 32px 20px;
  border: 2px dashed var(--kv-line);
  text-align: center;

  ion-icon {
    color: var(--kv-action);
    font-size: 2.5rem;
  }

  h2 {
    font-size: 1.25rem;
  }

  p {
    max-width: 28rem;
  }

  .btn {
    min-width: min(13rem, 100%);
    margin-top: 8px;
  }
}

ol {
  gap: 16px;
}

li {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  column-gap: 12px;
  counter-increment: step;

  &::before {
    display: grid;
    grid-row: span 2;
    place-items: center;
    width: 1.75rem;
    height: 1.75rem;
    border-radius: 50%;
    background: var(--kv-action-soft);
    color: var(--kv-action);
    font-weight: 600;
    content: counter(step);
  }
}
