:host {
  display: block;
  margin-inline: -6px;
}

.sum,
form {
  display: flex;
  align-items: center;
  justify-content: end;
  gap: 4px;
  width: 100%;
  min-height: calc(var(--row) - 2px);
}

.sum {
  padding-inline: 6px;
  border-radius: 6px;
  white-space: nowrap;
  outline-offset: -2px;
}

button.sum {
  cursor: text;
  text-decoration: underline dotted var(--kv-edge);
  text-underline-offset: 3px;

  &:is(:hover, :active) {
    background: var(--kv-pressed);
  }
}

input,
form button {
  height: calc(var(--row) - 2px);
  border-radius: 6px;
}

input {
  width: 9rem;
  padding-inline: 6px;
  border: 0;
  background: var(--kv-surface);
  text-align: right;
  outline: 2px solid var(--kv-action);
  outline-offset: -2px;

  &[aria-invalid='true'] {
    outline-color: var(--kv-danger);
  }
}

form button {
  display: grid;
  place-items: center;
  width: var(--row);
  background: var(--kv-action-fill);
  color: var(--kv-on-action);
}

p {
  padding-block: 4px;
  white-space: normal;
}
