ion-tab-bar {
  --background: var(--kv-surface);
  --border: 1px solid var(--kv-line);
  --color: var(--kv-muted);
  --color-selected: var(--kv-action);
  height: 56px;
}

ion-tab-button {
  --padding-start: 0;
  --padding-end: 0;
  min-width: 0;
  letter-spacing: 0;

  &::part(native):focus-visible {
    border-radius: var(--kv-radius-control);
    outline: 2px solid var(--kv-action);
    outline-offset: -2px;
  }
}

ion-icon {
  margin: 0 0 2px;
  font-size: 24px;
}

// Five labels share a phone's width, so they grow only a little with the text size.
.label {
  font-size: min(0.6875rem, 13px);
  font-weight: 500;
  white-space: nowrap;
}

.count {
  position: absolute;
  top: 4px;
  left: calc(50% + 4px);
}
