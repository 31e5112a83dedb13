.day {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 12px;
}

.map {
  position: relative;
  display: grid;
  height: 200px;
  overflow: hidden;
  border-radius: var(--kv-radius);
  background: var(--kv-field);
}

.stop {
  display: grid;
  flex: none;
  place-items: center;
  width: 26px;
  height: 26px;
  border-radius: 50%;
  background: var(--kv-action-fill);
  box-shadow: 0 0 0 2px var(--kv-surface);
  color: var(--kv-on-action);
  font-size: 13px;
  font-weight: 700;
}

@media (min-width: 992px) {
  .day {
    grid-template-columns: minmax(0, 30rem) minmax(0, 1fr);
    gap: 16px;
  }

  .map {
    position: sticky;
    top: 4px;
    grid-area: 1 / 2;
    height: calc(100dvh - 220px);
  }
}
