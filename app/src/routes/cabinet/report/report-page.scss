.paper {
  gap: 14px;
}

.subject {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;

  .grow {
    flex-basis: 14rem;
    container-type: inline-size;
  }
}

a {
  color: inherit;
  text-decoration: none;
}

kv-photo {
  width: 200px;
  height: 150px;
  overflow: hidden;
  border-radius: var(--kv-radius-control);
}

section,
footer {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  padding-top: 12px;
  border-top: 1px solid var(--kv-line);
}

.totals {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(6rem, 1fr));
  gap: 8px;
}

.bars {
  display: flex;
  align-items: end;
  gap: 3px;
  height: 80px;

  span {
    flex: 1;
    min-height: 1px;
    border-radius: 2px 2px 0 0;
    background: var(--kv-action-fill);
  }
}
