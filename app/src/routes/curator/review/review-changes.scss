:host {
  display: flex;
  flex-direction: column;
  gap: 8px;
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
  padding-left: 10px;
  border-left: 2px solid var(--kv-line);
}

.words del + ins {
  margin-left: 4px;
}
