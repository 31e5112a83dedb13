:host {
  flex: 1;
  overflow: auto;
  min-height: 0;
  padding-bottom: var(--ion-safe-area-bottom);
  background: var(--kv-surface);
  outline-offset: -2px;
}

td,
thead th {
  padding-inline: 12px;
  white-space: nowrap;
}

th {
  position: sticky;
  background: var(--kv-surface);
}

thead th {
  z-index: 2;
  top: 0;
  box-shadow: 0 1px var(--kv-line);
}

th:first-child {
  --width: min(20rem, 40vw);

  z-index: 1;
  left: 0;
  width: var(--width);
  min-width: var(--width);
  max-width: var(--width);
  padding: 6px 12px;
  border-right: 1px solid var(--kv-line);
}

thead th:first-child {
  z-index: 3;
}

a,
button {
  display: flex;
  align-items: center;
  min-width: 44px;
  min-height: 44px;
  color: inherit;
  text-decoration: none;

  &:active {
    opacity: 0.6;
  }
}

button {
  gap: 4px;
}

a {
  gap: 10px;
}

.truncate {
  display: block;
}

kv-photo {
  flex: none;
  width: 48px;
  height: 40px;
  border-radius: 8px;
}

.notes {
  width: 16rem;
}
