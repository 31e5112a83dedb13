[role='listbox'] {
  position: absolute;
  inset: calc(100% + 0.25rem) 0 auto;
  z-index: 20;
  padding: 0.375rem;
  // Scrolling to the list keeps its field in view.
  scroll-margin-block: 5rem 0.5rem;
  background: var(--kv-surface);
  border: 1px solid var(--kv-line);
  border-radius: var(--kv-radius);
  box-shadow: var(--kv-shadow);
}

button {
  display: flex;
  gap: 12px;
  align-items: center;
  width: 100%;
  min-height: 2.75rem;
  padding: 6px 10px;
  font: inherit;
  color: var(--kv-ink);
  text-align: start;
  overflow-wrap: anywhere;
  cursor: pointer;
  background: none;
  border-radius: var(--kv-radius-control);

  &:hover,
  &:active,
  &[aria-selected='true'] {
    background: var(--kv-action-soft);
  }

  > :last-child:not(.grow) {
    flex: none;
  }
}

ion-icon {
  flex: none;
  font-size: 20px;
  color: var(--kv-muted);
}

// It takes a line of its own when it does not fit, so it never runs on from a house number.
.detail {
  display: inline-block;
}
