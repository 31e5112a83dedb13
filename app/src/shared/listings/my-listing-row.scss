:host {
  display: block;
  min-width: 0;
  container-type: inline-size;
}

a {
  align-items: flex-start;
  padding-inline: var(--kv-row-inset, 16px);
}

.cover {
  flex: none;
  width: 64px;
  height: 64px;
  overflow: hidden;
  border-radius: var(--kv-radius-control);
  background: var(--kv-field);
}

kv-photo {
  width: 100%;
  height: 100%;
}

.cluster {
  row-gap: 2px;
}

.lines {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  min-width: 0;
}

.sum {
  max-width: 100%;
  font-weight: 600;
}

// Large text needs the whole width.
@container (max-width: 13em) {
  .lines {
    --lines: 4;
  }

  .cover {
    display: none;
  }
}
