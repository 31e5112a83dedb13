.layout {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
}

.controls {
  z-index: 2;
  background: var(--kv-surface);
  border-bottom: 1px solid var(--kv-line);
}

.query {
  position: relative;
  display: flex;
  gap: 0.25rem;
  margin: 0 0.5rem 0 0.75rem;
}

.panes {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
}

.list:not([hidden]) {
  display: flex;
  flex-direction: column;
}

.summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  min-height: 2.75rem;
  padding: 0 0.25rem 0 1rem;
}

.state {
  flex: 1;
  padding: 0 0.75rem 4.5rem;
  overflow-y: auto;
}

.notice {
  display: flex;
  align-items: center;
  margin: 0;
  padding: 0.25rem 0.25rem 0.25rem 1rem;
  color: var(--kv-waiting);
  background: var(--kv-waiting-soft);
}

.unloaded {
  position: absolute;
  inset: auto 0 0;
  z-index: 2;
}

.toggle {
  position: absolute;
  bottom: 1.25rem;
  left: 50%;
  z-index: 1;
  border-radius: 2rem;
  box-shadow: var(--kv-shadow);
  translate: -50%;
}

@media (min-width: 992px) {
  .controls {
    display: grid;
    grid-template-columns: 31rem minmax(0, 1fr);
    align-items: center;
    padding-bottom: 0.25rem;
  }

  .split {
    grid-template-columns: 31rem minmax(0, 1fr);
  }
}
