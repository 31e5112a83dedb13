:host {
  display: flex;
  flex: 1;
  flex-direction: column;
  height: 100%;
  min-height: 0;
}

.reading {
  position: relative;
  flex: 1;
  padding: 12px max(12px, 50% - 36rem);
  overflow-y: auto;
  outline: none;
}

.decision {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  padding: 10px max(12px, 50% - 36rem);
  border-top: 1px solid var(--kv-line);
  background: var(--kv-surface);

  > * {
    flex: 1 1 auto;
    margin: 0;
  }

  > .primary {
    flex-grow: 1.3;
  }
}
