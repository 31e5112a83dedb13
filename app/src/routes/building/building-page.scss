.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

kv-gallery {
  aspect-ratio: 3 / 2;
  width: 100%;
  max-height: 24rem;
}

.lead {
  display: grid;
  gap: 2px;
  padding: 14px 16px;
}

.units h2 {
  padding: 16px 16px 0;
}

.units kv-unit-rows {
  padding-bottom: 6px;
}

kv-pin-map {
  height: 13rem;
}

@media (min-width: 992px) {
  .layout:has(.units) {
    grid-template-columns: minmax(0, 1fr) minmax(0, 1fr);
    grid-template-rows: auto 1fr;
    column-gap: 1.25rem;
    align-items: start;
  }

  .units {
    grid-area: 1 / 2 / span 2;
  }
}
