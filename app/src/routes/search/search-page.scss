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
  align-items: start;
  gap: 4px;
  margin: 0 8px 0 12px;
}

.panes,
.map {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
}

// Keeps the map's own layers under the List button.
.map {
  outline: none;
  isolation: isolate;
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
  min-height: 44px;
  padding: 0 4px 0 16px;

  .btn {
    margin-left: auto;
  }
}

.state {
  flex: 1;
  padding: 0 12px 4.5rem;
  overflow-y: auto;
}

.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  margin: 0;
  padding: 4px 4px 4px 16px;
  color: var(--kv-waiting);
  background: var(--kv-waiting-soft);

  .grow {
    flex-basis: 10rem;
  }
}

.unloaded {
  position: absolute;
  inset: auto 0 0;
  z-index: 2;
}

.toggle {
  position: absolute;
  bottom: 20px;
  left: 50%;
  z-index: 1;
  border-radius: 2rem;
  box-shadow: var(--kv-shadow);
  translate: -50%;
}

@media (min-width: 992px) {
  .controls,
  .split {
    display: grid;
    grid-template-columns: min(31rem, 60%) minmax(0, 1fr);
  }

  .controls {
    align-items: center;
    padding-bottom: 0.25rem;
  }
}
