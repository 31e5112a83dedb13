:host {
  position: relative;
  display: grid;
  place-items: center;
  overflow: hidden;
  background: var(--kv-field);
  color: var(--kv-edge);
}

ion-icon {
  font-size: 1.5rem;
  opacity: 0.5;
}

img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  color: transparent;
  object-fit: cover;
}

:host([data-fit='contain']) img {
  object-fit: contain;
}
