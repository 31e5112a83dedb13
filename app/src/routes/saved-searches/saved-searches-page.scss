article > a {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem 0.75rem;
  align-items: start;
  padding: 16px;
  color: inherit;
  text-decoration: none;
  overflow-wrap: anywhere;

  &:hover,
  &:active {
    background: var(--kv-field);
  }
}

article h2 {
  flex: 1 1 10rem;
}

article p {
  width: 100%;
}

footer {
  display: flex;
  gap: 6px;
  align-items: center;
  padding: 0 6px 0 16px;
  color: var(--kv-muted);
  border-top: 1px solid var(--kv-line);
}
