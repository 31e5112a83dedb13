:host {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

kv-map,
.failed {
  flex: 1;
  min-height: 0;
}

.failed {
  display: grid;
  place-content: center;
}

.chosen {
  display: grid;
  grid: auto-flow max-content / minmax(0, 1fr);
  gap: 0.75rem;
  overflow-y: auto;
  max-height: 50%;
  padding: var(--kv-gutter) var(--kv-gutter) calc(var(--kv-gutter) + var(--ion-safe-area-bottom));
}

@media (min-width: 992px) {
  :host {
    flex-direction: row-reverse;
  }

  .chosen {
    width: min(30rem, 45%);
    max-height: none;
  }
}
