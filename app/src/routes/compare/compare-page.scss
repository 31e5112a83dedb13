@use '../../shared/investment/figure-table';

// On a phone a row's name stands above its values, which leaves the width to two columns.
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
  padding: 0 12px 0.5rem 0;
  text-align: left;
  white-space: normal;
}

tr > :first-child {
  grid-column: 1 / -1;
  justify-self: start;
}

tbody th {
  padding-block: 0.5rem 0.125rem;
}

thead th {
  min-width: 140px;
  font-size: 0.875rem;
}

a {
  --lines: 3;
  hyphens: auto;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.375rem;
}

kv-photo {
  overflow: hidden;
  max-width: 15rem;
  aspect-ratio: 3 / 2;
  border-radius: var(--kv-radius-control);
}

@media (min-width: 992px) {
  table {
    grid-template-columns: min(14rem, 25vw) repeat(var(--count), minmax(min-content, 1fr));
  }

  tr > :first-child {
    grid-column: auto;
  }

  td {
    padding-top: 0.5rem;
  }
}
