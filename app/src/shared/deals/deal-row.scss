:host {
  display: block;
  container-type: inline-size;
}

a {
  position: relative;
  align-items: flex-start;
}

.cover {
  display: grid;
  flex: none;
  width: 64px;
  height: 64px;
  overflow: hidden;
  border-radius: var(--kv-radius-control);
  background: var(--kv-field);
}

.lines,
.what,
.progress {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 3px;
}

.lines {
  flex: 1;
}

.cluster {
  gap: 4px;
}

// On the photo's corner, so that rows with and without it line up.
.count {
  position: absolute;
  top: 0.375rem;
  left: 66px;
  box-shadow: 0 0 0 2px var(--kv-surface);
}

// Large text needs the whole width.
@container (max-width: 13em) {
  .lines {
    --lines: 4;
  }

  .cover {
    display: none;
  }

  .count {
    right: 4px;
    left: auto;
  }
}

@container (min-width: 50em) {
  a {
    align-items: center;
  }

  .lines {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 24px;
  }
}
