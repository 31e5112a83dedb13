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

.links {
  justify-content: space-between;
  gap: 1.5rem 1rem;
  padding-top: 0.25rem;
}

// Keeps a phone number on one line.
b {
  display: inline-block;
}
