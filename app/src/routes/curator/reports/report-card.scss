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
  gap: 0 1rem;
  align-items: baseline;
  margin: -0.25rem 0 0;
}

dt {
  color: var(--kv-muted);
}

dd {
  display: flex;
  flex-wrap: wrap;
  gap: 0 0.5rem;
  align-items: baseline;
  min-height: 2.75rem;
  margin: 0;
  overflow-wrap: anywhere;
}

.link {
  padding-block: 0.75rem;
  text-align: left;
}

@container (max-width: 15rem) {
  dl {
    grid-template-columns: minmax(0, 1fr);
  }
}
