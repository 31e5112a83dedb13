:host {
  display: block;
  margin-bottom: -10px;
}

nav {
  gap: 0;
  margin-block: 0;
  padding-block: 0;
  padding-inline: 4px;
}

a {
  display: flex;
  flex: none;
  align-items: center;
  min-height: 44px;
  padding-inline: 12px;
  color: var(--kv-muted);
  font-weight: 600;
  text-decoration: none;
  outline-offset: -2px;

  &[aria-current] {
    box-shadow: inset 0 -2px var(--kv-action);
    color: var(--kv-action);
  }

  &:active {
    background: var(--kv-pressed);
  }

  @media (hover: hover) {
    &:hover {
      color: var(--kv-action);
    }
  }
}
