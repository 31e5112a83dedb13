:host {
  display: grid;
  gap: 0.75rem;
}

.item {
  display: flex;
  overflow: hidden;
  border-radius: var(--kv-radius);
  background: var(--kv-surface);
}

.picture,
i {
  background: var(--kv-field);
  animation: pulse 1s ease-in-out infinite alternate;
}

.lines {
  display: grid;
  flex: 1;
  gap: 0.625rem;
  padding: 1rem;
}

i {
  width: 45%;
  height: 0.875rem;
  border-radius: 0.375rem;

  &:nth-child(2) {
    width: 85%;
  }

  &:nth-child(3) {
    width: 65%;
  }
}

:host([data-shape='rows']) .picture {
  width: 4rem;
  margin: 1rem 0 1rem 1rem;
  border-radius: var(--kv-radius-control);
}

:host([data-shape='cards']) {
  grid-template-columns: repeat(auto-fill, minmax(min(19rem, 100%), 1fr));

  .item {
    flex-direction: column;
  }

  .picture {
    height: 11.5rem;
  }
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
