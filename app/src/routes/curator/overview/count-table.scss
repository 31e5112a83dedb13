:host {
  container-type: inline-size;
  display: block;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 8px 0;
  font-weight: 400;
  text-align: start;
}

td,
th + th {
  padding-inline-start: 12px;
  text-align: end;
}

td {
  font-variant-numeric: tabular-nums;
}

td:not(.muted) {
  font-weight: 700;
}

tbody tr {
  border-top: 1px solid var(--kv-line);
}

.name {
  display: none;
  font-weight: 400;
}

@mixin blocks {
  thead {
    display: none;
  }

  tr {
    display: flex;
    flex-wrap: wrap;
    gap: 2px 14px;
    padding: 10px 0;
  }

  th,
  td {
    padding: 0;
    text-align: start;
  }

  th {
    width: 100%;
    font-weight: 600;
  }

  .name {
    display: inline;
  }
}

@container (width < 38rem) {
  .many {
    @include blocks;
  }
}

@container (width < 19rem) {
  table {
    @include blocks;
  }
}
