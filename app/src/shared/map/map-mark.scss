// The button is the thumb's 44 px; the span is what shows. Like the map's own labels, marks keep their size.
.price-mark,
.cluster-mark {
  display: grid;
  place-items: center;
  min-width: 44px;
  height: 44px;
  padding: 0;
  font: inherit;
  font-size: 13px;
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
  padding: 5px 10px;
  line-height: 1.25;
  color: var(--kv-ink);
  background: var(--kv-surface);
  border: 1px solid var(--kv-line);
}

.cluster-mark span {
  min-width: 40px;
  padding: 0 8px;
  line-height: 36px;
  color: var(--kv-surface);
  background: var(--kv-ink);
  border: 2px solid var(--kv-surface);
}
