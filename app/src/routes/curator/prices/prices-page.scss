.tools {
  justify-content: space-between;
}

.control {
  min-height: 44px;
  background-color: var(--kv-surface);
}

.tick {
  padding-left: 11px;
}

th a {
  display: block;
  text-decoration: none;
}

@media (min-width: 992px) {
  .control {
    order: 1;
    width: 20rem;
  }

  table {
    table-layout: fixed;
  }

  tr > :not(.ticking) {
    padding-block: 6px;
  }

  .clamped {
    --lines: 1;
  }

  thead th:nth-child(3) {
    width: 15%;
  }

  thead th:nth-child(4) {
    width: 32%;
  }

  thead th:nth-child(5) {
    width: 20%;
  }
}

// A phone stacks each row's cells beside its tick box.
@media not all and (min-width: 992px) {
  table,
  tbody {
    display: block;
  }

  tbody > tr {
    display: grid;
    grid-template-columns: 44px minmax(0, 1fr);
    gap: 2px 0;
    padding-block: 10px;

    + tr {
      border-top: 1px solid var(--kv-line);
    }

    > * {
      padding-left: 0;
      box-shadow: none;
    }
  }

  .ticking {
    grid-row: span 4;
  }

  .supplier {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    gap: 0 8px;
  }
}
