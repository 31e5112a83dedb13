.listing-card {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border-radius: var(--kv-radius);
  background: var(--kv-surface);
  isolation: isolate;

  kv-photo {
    flex: 1;
  }

  .text {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    align-content: center;
    justify-items: start;
    gap: 0.125rem;
    padding: 0.75rem 0.875rem;

    > * {
      max-width: 100%;
    }

    .chip {
      display: block;
      margin-top: 0.25rem;
    }
  }

  a {
    display: grid;
    color: inherit;
    text-decoration: none;
    outline: none;

    // The whole card is the link.
    &::after {
      position: absolute;
      z-index: 1;
      inset: 0;
      border-radius: var(--kv-radius);
      content: '';
    }

    &:active::after {
      background: var(--kv-pressed);
    }
  }

  a:focus-visible::after,
  &.highlighted a::after {
    box-shadow: inset 0 0 0 2px var(--kv-action);
  }

  @media (hover: hover) {
    a:hover .price {
      color: var(--kv-action);
    }
  }

  .prices {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    gap: 0 0.375rem;
  }

  // A long type's name must not push the area out of sight.
  .summary {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }

  .place {
    display: flex;
    font-size: 0.875rem;
  }

  .distance {
    flex: none;
  }

  .badges {
    position: absolute;
    top: 0.625rem;
    left: 0.625rem;
    display: flex;
    gap: 0.25rem;

    .chip {
      background: var(--kv-surface);
    }
  }

  .checked {
    color: var(--kv-done);
  }

  kv-favourite-button {
    position: absolute;
    z-index: 2;
    top: 0.375rem;
    right: 0.375rem;
  }

  &.horizontal {
    flex-direction: row;

    kv-photo {
      flex: 0 0 clamp(7.5rem, 34%, 12.5rem);
    }

    .text {
      flex: 1;
      padding-block: 0.25rem;
      line-height: 1.3;
    }

    .prices {
      padding-right: 1.75rem;
    }

    .price {
      font-size: 1.125rem;
    }

    .badges {
      inset: 0.5rem auto 0.5rem 0.5rem;
      flex-direction: column;
      align-items: start;
      justify-content: space-between;
    }

    kv-favourite-button {
      top: 0.125rem;
      right: 0.125rem;
    }
  }
}
