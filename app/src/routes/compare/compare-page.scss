@use '../../shared/investment/figure-table';

th,
td {
  text-align: left;
  vertical-align: top;
  white-space: normal;
}

thead th {
  width: 50%;
  min-width: 7.25rem;
  max-width: 0;
  font-size: 0.875rem;
}

tr > :first-child {
  z-index: 1;
  min-width: clamp(5.75rem, 18vw, 14rem);
}

a {
  display: grid;
  gap: 0.375rem;
  overflow-wrap: anywhere;
}

kv-photo {
  overflow: hidden;
  max-width: 15rem;
  aspect-ratio: 3 / 2;
  border-radius: var(--kv-radius-control);
}
