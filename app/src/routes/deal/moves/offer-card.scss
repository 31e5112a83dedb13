@use '../../../shared/deals/move-card';

.amount {
  display: inline-block;
}

// A lease's terms are taller than a phone's card, so the answers stay in view while the terms scroll.
@media not all and (min-width: 992px) {
  :host {
    display: flex;
    flex-direction: column;
  }

  .buttons {
    position: sticky;
    bottom: -4px;
    margin-block: 0 -6px;
    padding-block: 6px;
    background: var(--kv-surface);
  }
}
