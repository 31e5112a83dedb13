article > a {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 0.25rem 0.75rem;
  align-items: start;
  padding: 1rem;
  color: inherit;
  text-decoration: none;
  overflow-wrap: anywhere;

  &:hover,
  &:active {
    background: var(--kv-field);
  }
}

article h2,
article p {
  margin: 0;
}

article p {
  grid-column: 1 / -1;
}

footer {
  display: flex;
  gap: 0.375rem;
  align-items: center;
  padding: 0 0.375rem 0 1rem;
  color: var(--kv-muted);
  border-top: 1px solid var(--kv-line);
}
