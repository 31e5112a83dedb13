.total {
  margin-inline: -8px;
  padding: 10px 8px;
  border-radius: var(--kv-radius-control);
  background: var(--kv-field);
  font-weight: 600;

  small {
    display: block;
    font-weight: 400;
  }
}
