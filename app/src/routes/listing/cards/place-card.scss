.map {
  height: 14rem;
  overflow: hidden;
  border-radius: var(--kv-radius-control);
  background: var(--kv-field);

  &.tall {
    height: 20rem;
  }

  > * {
    height: 100%;
  }
}

.stations {
  display: grid;
  gap: 6px;
  margin: 0;
  padding: 0;
  list-style: none;

  li {
    display: flex;
    gap: 8px;
    align-items: baseline;
  }

  .muted {
    display: inline-block;
  }
}

.metro-sign {
  font-weight: 700;
  color: var(--kv-danger);
}
