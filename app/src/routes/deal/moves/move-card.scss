:host {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.375rem;
}

h2 {
  font-size: 1.0625rem;
  overflow-wrap: anywhere;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  margin-top: 0.375rem;

  &:empty {
    display: none;
  }

  > * {
    flex: 1 1 8rem;
  }
}
