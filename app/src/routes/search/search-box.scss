.box {
  position: relative;

  > ion-icon {
    position: absolute;
    top: calc(50% - 0.5625rem);
    left: 0.75rem;
    font-size: 1.125rem;
    color: var(--kv-muted);
    pointer-events: none;
  }
}

input {
  padding-inline: 2.5rem 2.75rem;
  text-overflow: ellipsis;

  &:placeholder-shown {
    padding-right: 0.5rem;
  }
}

button {
  position: absolute;
  top: calc(50% - 1.375rem);
  right: 0;
  color: var(--kv-muted);
}
