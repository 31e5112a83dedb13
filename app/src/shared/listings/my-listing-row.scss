:host {
  display: block;
  min-width: 0;
}

a {
  align-items: flex-start;
  padding-inline: var(--kv-row-inset, 1rem);
}

.cover {
  flex: none;
  width: 4rem;
  height: 4rem;
  overflow: hidden;
  border-radius: var(--kv-radius-control);
  background: var(--kv-field);
}

kv-photo {
  width: 100%;
  height: 100%;
}

.cluster {
  row-gap: 0.125rem;
}

.lines {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 0.125rem;
  min-width: 0;
}
