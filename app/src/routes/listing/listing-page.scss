.tools {
  display: flex;
  align-items: center;
}

.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
}

.pictures {
  position: relative;
  overflow: hidden;
  background: var(--kv-field);

  kv-gallery {
    aspect-ratio: 3 / 2;
    max-height: 28rem;
    width: 100%;
  }
}

.badges {
  position: absolute;
  inset: 12px 12px auto;
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  pointer-events: none;
}

.particulars {
  margin-top: 0.75rem;
}

footer {
  padding: 0 0.25rem;

  p {
    flex: 1 1 20rem;
  }
}

@media not all and (min-width: 992px) {
  .pictures {
    margin: -0.75rem calc(-1 * var(--kv-gutter)) 0;
  }

  .summary {
    margin-inline: calc(-1 * var(--kv-gutter));
    border-radius: 0;
  }
}

@media (min-width: 992px) {
  .layout {
    grid-template-columns: minmax(0, 1fr) min(24rem, 50%);
    grid-template-rows: auto 1fr;
    column-gap: 1.25rem;
    align-items: start;
  }

  .pictures {
    border-radius: var(--kv-radius);
  }

  .aside {
    position: sticky;
    top: 0;
    // In a low window the last checks would stay out of sight until the page ends.
    max-height: calc(100dvh - 112px - 1.5rem);
    overflow-y: auto;
    scrollbar-width: thin;
    grid-area: 1 / 2 / span 2;
  }

  .summary {
    gap: 1rem;
    padding: 1.25rem;
  }
}

.saved-card {
  width: min(100%, 28rem);
  margin-inline: auto;
}

@media print {
  .layout,
  .particulars {
    display: block;
  }

  .pictures {
    margin: 0;
  }

  .summary {
    margin-inline: 0;
  }
}
