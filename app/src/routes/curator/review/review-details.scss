:host {
  display: flex;
  flex-direction: column;
  gap: 12px;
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
  gap: 6px;
  min-width: 0;
  padding: 16px;

  h2 {
    margin: 0;
  }
}

.prices {
  container-type: inline-size;
  display: flex;
  flex-wrap: wrap;
  gap: 0 6px;
  align-items: baseline;
}

.inset {
  margin: 0;
  padding: 16px 16px 8px;
}

.head,
.halves {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
}

.halves {
  gap: 12px;
}

@container (min-width: 40em) {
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
