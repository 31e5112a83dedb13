.rent {
  font-size: 1.3125rem;
  font-weight: 700;
}

h3 {
  margin: 0;
  font-weight: 500;
}

.track {
  overflow: hidden;
  height: 8px;
  margin-top: 4px;
  border-radius: 4px;
  background: var(--kv-field);

  i {
    display: block;
    height: 100%;
    border-radius: inherit;
    background: var(--kv-action);
  }
}
