.scale {
  position: relative;
  height: 0.5rem;
  margin-block: 0.375rem;
  border-radius: 0.25rem;
  background: linear-gradient(90deg, var(--kv-field) 16.7%, var(--kv-edge) 0 83.3%, var(--kv-field) 0);

  i {
    position: absolute;
    top: 50%;
    width: 1.25rem;
    height: 1.25rem;
    border: 3px solid var(--kv-surface);
    border-radius: 50%;
    background: var(--kv-action);
    translate: -50% -50%;
  }
}

dl {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  text-align: center;
}
