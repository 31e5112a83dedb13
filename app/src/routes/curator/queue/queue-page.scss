details {
  margin-bottom: 12px;
}

summary {
  background: var(--kv-waiting-soft);
  color: var(--kv-waiting);
}

details[open] ion-icon {
  rotate: 180deg;
}

@media (min-width: 992px) {
  .desk {
    display: grid;
    flex: 1;
    grid-template: 'queue review' minmax(0, 1fr) 'keys review' auto / min(20rem, 35%) minmax(0, 1fr);
    height: 100%;
    min-height: 0;
    border-top: 1px solid var(--kv-line);
  }

  .desk > :not(.queue, .keys) {
    grid-area: review;
  }

  .desk > kv-empty-state {
    align-self: center;
  }

  .queue {
    grid-area: queue;
    overflow-y: auto;
    background: var(--kv-surface);

    .card {
      margin: 0;
      border-radius: 0;
    }

    details[open] {
      border-bottom: 0.5rem solid var(--kv-ground);
    }
  }

  .keys {
    display: flex;
    flex-wrap: wrap;
    grid-area: keys;
    gap: 6px 12px;
    margin: 0;
    padding: 12px 16px;
    border-top: 1px solid var(--kv-line);
    background: var(--kv-surface);
  }

  kbd {
    padding: 0 5px;
    border-radius: 0.25rem;
    background: var(--kv-field);
    color: var(--kv-ink);
    font: inherit;
    font-weight: 600;
  }
}
