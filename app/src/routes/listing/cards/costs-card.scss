.total {
  margin-inline: -0.5rem;
  padding: 0.625rem 0.5rem;
  border-radius: var(--kv-radius-control);
  background: var(--kv-field);
  font-weight: 600;

  small {
    display: block;
    font-weight: 400;
  }
}
