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
.parts {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
}

.parts {
  gap: 12px;
}

.place:empty {
  display: none;
}

@container (min-width: 40em) {
  .parts {
    grid-template: 'head head' auto 'claims verdict' auto 'place verdict' 1fr / minmax(0, 1fr) minmax(0, 1fr);
  }

  @each $part in head, claims, place, verdict {
    .#{$part} {
      grid-area: $part;
    }
  }
}

@container (40em <= width < 58em) {
  .head {
    grid-template-columns: minmax(0, 1fr) minmax(0, 2fr);
  }

  .head kv-gallery {
    align-self: stretch;
    width: 100%;
  }
}

// A laptop is short and wide, so the changes and the ticks start at the top, beside the photo.
@container (min-width: 58em) {
  .parts {
    grid-template: 'head claims verdict' auto 'place claims verdict' 1fr / minmax(0, 3fr) minmax(0, 4fr) minmax(0, 3fr);
  }
}
