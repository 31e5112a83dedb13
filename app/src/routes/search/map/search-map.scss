:host {
  position: relative;
  display: grid;
  background: var(--kv-field);
}

// The button is the thumb's 44 px; the span is what shows.
.cluster-mark,
.price-mark {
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

  &:hover span,
  &.lit span {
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

.here {
  width: 1rem;
  height: 1rem;
  background: var(--kv-action-fill);
  border: 3px solid var(--kv-on-action);
  border-radius: 50%;
  box-shadow: 0 0 0 0.375rem color-mix(in srgb, var(--kv-action-fill) 25%, transparent);
}

.note {
  position: absolute;
  top: 0.75rem;
  left: 0.75rem;
  display: flex;
  align-items: center;
  max-width: calc(100% - 5rem);
  min-height: 2.75rem;
  padding: 0 0.75rem;
  font-size: 0.875rem;
  background: var(--kv-surface);
  border-radius: var(--kv-radius-control);
  box-shadow: var(--kv-shadow);
}

kv-map-cards {
  position: absolute;
  inset: auto 0.75rem 5rem;
  max-width: 28rem;
  max-height: calc(100% - 9rem);
  margin: 0 auto;

  @media (min-width: 992px) {
    bottom: 2rem;
  }
}
