:host {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
  container-type: inline-size;
}

p {
  margin: 0;
}

kv-gallery {
  aspect-ratio: 3 / 2;
}

kv-pin-map {
  height: 12rem;
}

.lead {
  display: flex;
  flex-direction: column;
  gap: 0.375rem;
  min-width: 0;
  padding: 16px;

  h2 {
    margin: 0;
  }
}

.prices {
  display: flex;
  flex-wrap: wrap;
  gap: 0 0.375rem;
  align-items: baseline;
}

.inset {
  margin: 0;
  padding: 16px 16px 0.5rem;
}

.head,
.halves {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
}

.halves {
  gap: 0.75rem;
}

@container (min-width: 40rem) {
  .head {
    grid-template-columns: minmax(0, 1fr) minmax(0, 2fr);
  }

  .head kv-gallery {
    align-self: stretch;
    width: 100%;
  }

  .halves {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
