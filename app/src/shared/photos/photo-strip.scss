:host {
  position: absolute;
  inset: 0;
}

.strip {
  display: grid;
  grid-auto-columns: 100%;
  grid-auto-flow: column;
  grid-template-rows: 100%;
  overflow: auto hidden;
  height: 100%;
  outline-offset: -2px;
  overscroll-behavior-x: contain;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

.icon-btn {
  position: absolute;
  top: calc(50% - 22px);
}

.previous {
  left: 0.5rem;
}

.next {
  right: 0.5rem;
}

.chip {
  position: absolute;
  right: 0.75rem;
  bottom: calc(0.75rem + var(--strip-inset, 0px));
  background: var(--kv-surface);
  color: var(--kv-ink);
}

// A finger swipes, so the arrows would only cover the picture.
@media (hover: none) {
  .icon-btn:not(:focus-visible) {
    opacity: 0;
  }
}
