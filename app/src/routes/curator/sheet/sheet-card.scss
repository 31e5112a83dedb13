:host {
  gap: 8px;
  padding-top: 6px;
}

.photos {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 3px;

  button {
    aspect-ratio: 4 / 3;
    overflow: hidden;
    border-radius: 6px;
    cursor: zoom-in;

    &:first-child {
      grid-area: span 2 / span 2;
    }
  }
}

kv-photo {
  height: 100%;
}

.link {
  margin-left: auto;
}
