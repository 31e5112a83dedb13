input[type='search'] {
  background-color: var(--kv-surface);
}

.tools {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 16px;
  padding: 4px 16px 4px 15px;
  font-size: 0.875rem;
}

.tick {
  flex-basis: 9rem;
  gap: 17px;
}

.icon-btn {
  margin-top: 4px;
  color: var(--kv-muted);
  font-size: 1.125rem;
}

@media (min-width: 992px) {
  // The table scrolls under its own heading.
  :host {
    display: flex;
    flex-direction: column;
    gap: 10px;
    min-height: 0;
    padding: 10px var(--kv-gutter);
  }

  .filters {
    display: flex;
    align-items: start;
  }

  .control {
    flex: none;
    width: 17rem;
    min-height: 36px;
    padding-block: 4px;
  }

  // A mouse cannot swipe the row.
  .pills {
    flex: 1;
    flex-wrap: wrap;
    margin-inline: 0;
    padding-inline: 0;
  }

  .files {
    gap: 16px;
    min-height: 36px;
    font-size: 0.875rem;
  }
}
