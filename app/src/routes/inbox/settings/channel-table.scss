$channel-width: max(60px, 3.25rem);

table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}

th,
td {
  padding: 0;
  font-weight: 500;
  text-align: left;
  overflow-wrap: anywhere;
}

thead th {
  padding: 14px 0 10px 16px;
  color: var(--kv-muted);
  font-size: 0.8125rem;

  &.channel {
    width: $channel-width;
    padding-left: 0;
    text-align: center;
  }
}

tbody {
  border-top: 1px solid var(--kv-line);
}

.list-row {
  gap: 4px;
  padding-right: 0;

  > span {
    min-width: 0;
  }

  > ion-icon {
    flex: none;
    font-size: 16px;
  }
}

.kind th {
  padding: 6px 0 6px 28px;
  font-size: 0.875rem;
  font-weight: 400;
}

.tick {
  justify-content: center;
}

// With large text, a name takes the whole width, and its ticks go under it.
@container screen (width < 20em) {
  tr {
    display: flex;
    flex-wrap: wrap;
    justify-content: flex-end;
  }

  th:first-child {
    width: 100%;
  }

  td {
    width: $channel-width;
  }
}
