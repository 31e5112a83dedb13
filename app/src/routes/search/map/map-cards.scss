:host {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  background: var(--kv-ground);
  border-radius: var(--kv-radius);
  outline: none;
  box-shadow: var(--kv-shadow);
}

header {
  display: flex;
  align-items: center;
  padding-left: 14px;
}

.cards {
  padding: 0 6px;
  overflow-y: auto;
}

kv-listing-card {
  // These do not scroll virtually, so a long price may take another line.
  height: auto !important;
  min-height: 9rem;
  margin-bottom: 6px;

  ::ng-deep .text .chip {
    white-space: normal;
  }
}
