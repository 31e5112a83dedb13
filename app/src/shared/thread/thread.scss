:host {
  display: block;
  min-height: 0;
}

.lines,
.invite {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}

.day {
  margin-top: 4px;
  color: var(--kv-muted);
  font-size: 0.75rem;
  font-weight: 600;
  text-align: center;
}

.invite {
  justify-items: center;
  padding: 8px 16px 0;
  text-align: center;
}

// It overlaps the last line, so that seeing that line counts as being at the end.
.end {
  height: 2rem;
  margin-top: -40px;
  pointer-events: none;
  scroll-margin-bottom: 1rem;
}

section {
  // A reversed column starts scrolled to its end, and stays there as it grows.
  display: flex;
  flex-direction: column-reverse;
  height: 100%;
  overflow: hidden auto;
  padding: 12px var(--kv-gutter);
  outline-offset: -2px;
  scrollbar-width: thin;
}
