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
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem 4px;
  text-align: center;

  div {
    display: flex;
    flex: 1 1 5.5rem;
    flex-direction: column-reverse;
    justify-content: start;
  }
}
