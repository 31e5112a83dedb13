@use '../../shared/investment/figure-table';

// The table scrolls both ways in one box, since a head sticks only to the nearest box that scrolls.
.card {
  --photo-height: 104px;
  display: flex;
  flex-direction: column;
  width: calc(
    min(100%, var(--column)) - 2 * max(var(--kv-gutter), var(--ion-safe-area-left), var(--ion-safe-area-right))
  );
  min-height: 0;
  margin: 12px auto calc(12px + var(--ion-safe-area-bottom));
  padding-block: 0;
}

@media (max-width: 599px) {
  .card {
    padding-inline: 10px 4px;
  }

  td {
    font-size: 0.8125rem;
  }
}

.scroller > p {
  position: sticky;
  left: 0;
  padding-block: 0.5rem 16px;
}

thead {
  position: sticky;
  top: 0;
  z-index: 1;
  padding-top: 12px;
  background: var(--kv-surface);
  box-shadow: 0 1px var(--kv-line);

  // The photos scroll away, and the names stay.
  &:has(kv-photo) {
    top: calc(-12px - var(--photo-height));
  }
}

// On a phone a row's name stands above its values, which leaves the width to three columns.
table {
  display: grid;
  grid-template-columns: repeat(var(--count), minmax(min-content, 1fr));
  min-width: min-content;
}

thead,
tbody,
tr {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
}

th,
td {
  padding: 0 6px 0.5rem 0;
  text-align: left;
  white-space: normal;
}

tr > :first-child {
  grid-column: 1 / -1;
  justify-self: start;
}

tbody th {
  max-width: calc(100vw - 56px);
  padding-block: 0.5rem 0.125rem;
}

thead td {
  padding: 0;
}

thead th {
  min-width: 6.25rem;
  font-size: 0.8125rem;
}

a {
  --lines: 3;
  hyphens: auto;
  hyphenate-limit-chars: auto;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}

kv-photo {
  overflow: hidden;
  max-width: 15rem;
  height: var(--photo-height);
  border-radius: var(--kv-radius-control);
}

@media (min-width: 992px) {
  .card {
    --photo-height: 160px;
  }

  table {
    grid-template-columns: min(14rem, 25vw) repeat(var(--count), minmax(min-content, 1fr));
  }

  tr > :first-child {
    grid-column: auto;
  }

  th,
  td {
    padding-right: 12px;
  }

  td {
    padding-top: 0.5rem;
  }
}
