:host {
  display: flex;
  flex-direction: column;
  gap: 0.5rem;
  overflow-wrap: anywhere;
}

h3,
p {
  margin: 0;
}

del {
  color: var(--kv-danger);
}

ins {
  color: var(--kv-done);
  font-weight: 700;
  text-decoration: none;
}

.words {
  padding-left: 0.625rem;
  border-left: 2px solid var(--kv-line);
}

.words del + ins {
  margin-left: 0.25rem;
}
