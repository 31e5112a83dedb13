:host {
  container-type: inline-size;
}

h2,
p {
  margin: 0;
}

dl {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 0 16px;
  align-items: baseline;
  margin: -4px 0 0;
}

dt {
  color: var(--kv-muted);
}

dd {
  display: flex;
  flex-wrap: wrap;
  gap: 0 8px;
  align-items: baseline;
  min-height: 44px;
  margin: 0;
  overflow-wrap: anywhere;
}

.link {
  padding-block: 12px;
  text-align: left;
}

@container (max-width: 15em) {
  dl {
    grid-template-columns: minmax(0, 1fr);
  }
}
