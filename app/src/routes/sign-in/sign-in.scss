.card {
  gap: 1rem;
  padding: 24px 20px;
}

.logo {
  color: var(--kv-action);
  font-size: 40px;
}

h2 {
  margin-bottom: -0.5rem;
  font-size: calc(var(--kv-heading-size) + 2px);
}

.code {
  --kv-control-size: 1.5rem;
  --kv-control-spacing: 0.3em;

  &.long {
    --kv-control-size: min(1.25rem, 6vw);
    --kv-control-spacing: 0;
  }
}

.links {
  justify-content: space-between;
  gap: 1.5rem 1rem;
  padding-top: 0.25rem;
}
