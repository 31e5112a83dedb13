// The button is the thumb's 44 px; the span is what shows.
button {
  display: grid;
  place-items: center;
  min-width: 2.75rem;
  height: 2.75rem;
  padding: 0;
  font: inherit;
  font-size: 0.8125rem;
  font-weight: 700;
  white-space: nowrap;
  cursor: pointer;
  background: none;

  span {
    border-radius: 2rem;
    box-shadow: var(--kv-shadow);
    transition: scale 0.12s;
  }

  &:is(:hover, .lit) span {
    color: var(--kv-on-action);
    background: var(--kv-action-fill);
    scale: 1.08;
  }
}

.price-mark span {
  padding: 0.3125rem 0.625rem;
  line-height: 1.25;
  color: var(--kv-ink);
  background: var(--kv-surface);
  border: 1px solid var(--kv-line);
}

.cluster-mark span {
  min-width: 2.5rem;
  padding: 0 0.5rem;
  line-height: 2.25rem;
  color: var(--kv-surface);
  background: var(--kv-ink);
  border: 2px solid var(--kv-surface);
}
