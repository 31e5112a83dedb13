.drop {
  justify-items: center;
  padding: 2rem 20px;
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
    margin-top: 0.5rem;
  }
}

ol {
  gap: 1rem;
}

li {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  column-gap: 0.75rem;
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
