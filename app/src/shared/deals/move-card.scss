:host {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}

h2 {
  font-size: 1.0625rem;
  overflow-wrap: anywhere;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 6px;

  &:empty {
    display: none;
  }

  > * {
    flex: 1 1 8rem;
  }
}

// A phone keeps this card above the thread, so its buttons share one row where they can.
@media not all and (min-width: 992px) {
  .buttons > .btn {
    flex-basis: auto;
    min-height: 44px;
    padding-inline: 8px;
    font-size: 0.875rem;
  }
}
