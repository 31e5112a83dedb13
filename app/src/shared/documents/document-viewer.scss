:host {
  justify-content: start;
  background: var(--kv-ground);
}

.head {
  display: flex;
  align-items: center;
  padding: calc(6px + var(--ion-safe-area-top)) 6px 6px 16px;
  border-bottom: 1px solid var(--kv-line);
  background: var(--kv-surface);
}

svg {
  width: 1em;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-width: 1.5;
}

[aria-pressed='true'] {
  background-color: var(--kv-action-soft);
  color: var(--kv-action);
}

.reading {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--kv-gutter);
  place-content: start center;
  align-items: start;
  overflow: auto;
  overflow-anchor: none;
  padding: var(--kv-gutter) var(--kv-gutter) calc(var(--kv-gutter) + var(--ion-safe-area-bottom));
  outline-offset: -2px;
}

.facts {
  position: sticky;
  left: 0;
}

.pages {
  touch-action: manipulation;
}

.zoomed {
  width: 250%;
}

img {
  display: block;
  width: 100%;
  border: 1px solid var(--kv-line);
}

figcaption {
  margin-bottom: 4px;
}

@media (min-width: 992px) {
  .reading {
    grid-template-columns: minmax(0, 60rem);
  }

  .reading:has(.facts) {
    grid-template-columns: min(18rem, 30%) minmax(0, 60rem);
  }

  .facts {
    top: 0;
  }

  .zoomed {
    width: 175%;
  }
}
