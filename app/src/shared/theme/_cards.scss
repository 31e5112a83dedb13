.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 0.625rem;
  padding: 16px;
  border-radius: var(--kv-radius);
  background: var(--kv-surface);
  color: var(--kv-ink);
  text-decoration: none;

  &.accent {
    box-shadow: inset 0 0 0 2px var(--kv-action);
  }

  &.flush {
    gap: 0;
    overflow: hidden;
    padding: 0;
  }

  > .chip {
    justify-self: start;
  }
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0.25rem 1rem;

  // The key wraps first. Only a value that still does not fit, as with large text, goes under it.
  > :first-child:not(:last-child, .grow, .truncate) {
    flex: 1 1 min-content;
  }

  > .truncate {
    flex: 1;
  }

  > * {
    max-width: 100%;
  }

  > :last-child:not(:first-child) {
    margin-left: auto;
    text-align: right;
  }
}

.list-row {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 52px;
  padding: 10px 16px;
  color: inherit;
  text-align: left;
  text-decoration: none;
  outline-offset: -2px;

  > ion-icon {
    color: var(--kv-muted);
    font-size: 20px;
  }

  &.selected {
    background: var(--kv-action-soft);
  }
}

.card.flush > * + *:is(.list-row, li),
.card.flush > * + * > .list-row:only-child:not(li > *) {
  border-top: 1px solid var(--kv-line);
}

// A part that few people need, behind its name.
.fold {
  > summary {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 44px;
    cursor: pointer;

    &::-webkit-details-marker {
      display: none;
    }

    &::after {
      flex: none;
      width: 9px;
      height: 9px;
      margin: -4px 6px 0;
      border: solid var(--kv-muted);
      border-width: 0 1.5px 1.5px 0;
      content: '';
      rotate: 45deg;
    }

    &:active {
      opacity: 0.6;
    }
  }

  &[open] > summary::after {
    margin-top: 4px;
    rotate: 225deg;
  }
}

.chip {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 0.25rem;
  max-width: 100%;
  padding: 3px 8px;
  border-radius: 8px;
  background: var(--kv-field);
  color: var(--kv-muted);
  font-size: 0.75rem;
  font-weight: 600;

  ion-icon {
    --ionicon-stroke-width: 56px;
  }
}

@each $tone in done, waiting, danger, action {
  .card.#{$tone} {
    background: var(--kv-#{$tone}-soft);
  }

  .chip.#{$tone} {
    background: var(--kv-#{$tone}-soft);
    color: var(--kv-#{$tone});
  }
}

.count {
  min-width: 18px;
  padding: 0 5px;
  border-radius: 9px;
  background: var(--kv-action-fill);
  color: var(--kv-on-action);
  font-size: 11px;
  font-weight: 600;
  line-height: 18px;
  text-align: center;
}
