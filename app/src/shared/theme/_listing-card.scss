.listing-card {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border-radius: var(--kv-radius);
  background: var(--kv-surface);
  isolation: isolate;
  container-type: inline-size;

  kv-photo {
    flex: 1;
  }

  .text {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    align-content: center;
    justify-items: start;
    gap: 0.125rem;
    padding: 12px 14px;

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
    grid-template-columns: minmax(0, 1fr);
    justify-self: stretch;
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
    container-type: inline-size;
  }

  // A long type's name must not push the area out of sight.
  .summary {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }

  .facts,
  .place {
    font-size: 0.875rem;
  }

  .place {
    display: flex;
  }

  :not(:empty) + .metro:not(:empty)::before {
    content: ' · ';
  }

  .distance {
    flex: none;
  }

  .badges {
    position: absolute;
    inset: 10px 54px auto 10px;
    display: flex;
    flex-wrap: wrap;
    gap: 4px;

    .chip:not(.done) {
      background: var(--kv-surface);
    }
  }

  kv-favourite-button {
    --direction: column;

    position: absolute;
    z-index: 2;
    top: 6px;
    right: 6px;
  }

  // With large text, the photo gives way to the words.
  @container (width < 15em) {
    .summary {
      -webkit-line-clamp: 3;
    }

    .facts,
    .text .chip {
      white-space: normal;
    }

    .metro {
      display: none;
    }
  }

  &.horizontal {
    flex-direction: row;

    kv-photo {
      flex: 0 0 clamp(7.5rem, 34%, 200px);
    }

    .text {
      flex: 1;
      padding-block: 0.25rem;
      line-height: 1.3;
    }

    .prices {
      padding-right: 28px;
    }

    &:has(.file) :is(.summary, .facts) {
      padding-right: 28px;
    }

    .price {
      font-size: 1.125rem;
    }

    .badges {
      inset: 8px auto 8px 8px;
      flex-direction: column;
      align-items: start;

      > :first-child {
        margin-bottom: auto;
      }
    }

    kv-favourite-button {
      top: 2px;
      right: 2px;
    }

    // Large text needs the whole width.
    @container (width < 19em) {
      kv-photo,
      .badges {
        display: none;
      }
    }
  }
}
