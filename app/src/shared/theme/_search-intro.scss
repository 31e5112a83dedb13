// Above the results: a first visit's welcome, or a market's name. The server's first paint has it too.
.search-intro {
  display: grid;
  flex: none;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  margin: 12px 12px 0;
  padding: 10px 0 8px 14px;
  border-radius: var(--kv-radius);
  background: var(--kv-surface);

  .words {
    // It stays above the list, so it follows the reader's text size at half the rate.
    font-size: calc(7px + 0.4375rem);
    line-height: 1.3;
  }

  .name {
    font-size: 1.15em;
    font-weight: 700;
    line-height: 1.3;
    text-wrap: balance;
  }

  .icon-btn {
    position: relative;
    height: 36px;
    color: var(--kv-muted);
    font-size: 18px;

    &::before {
      position: absolute;
      inset: -4px 0;
      content: '';
    }
  }

  .pills {
    grid-column: 1 / -1;
    margin: 4px 0 0 -14px;
    padding: 4px 14px;

    &:empty {
      display: none;
    }
  }

  // A mouse cannot swipe. The few offers wrap, and the many links get a scrollbar.
  @media (min-width: 992px) {
    .offers {
      flex-wrap: wrap;
    }

    .pills {
      scrollbar-width: thin;
    }
  }

  @media (height < 500px) {
    display: none;
  }
}
