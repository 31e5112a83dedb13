:host {
  display: block;
}

// Scanners need dark on light, in the dark theme too.
svg {
  width: 184px;
  margin-inline: auto;
  border-radius: 12px;
  background: white;
  fill: black;
  shape-rendering: crispedges;
}

code {
  display: block;
  color: var(--kv-ink);
  user-select: all;
}

@media (pointer: fine) {
  .on-phone {
    display: none;
  }
}
