:host {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  min-height: 60px;
  padding: var(--ion-safe-area-top) 1rem 0;
  border-bottom: 1px solid var(--kv-line);
  background: var(--kv-surface);
}

nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem;
}

a:not(.btn) {
  display: flex;
  align-items: center;
  gap: 0.375rem;
  min-height: 44px;
  border-radius: var(--kv-radius-control);
  color: var(--kv-ink);
  text-decoration: none;
}

.brand {
  font-size: 1.25rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

nav a:not(.btn) {
  padding: 0 12px;
  font-weight: 500;

  &:hover {
    background: var(--kv-field);
  }

  &[aria-current] {
    color: var(--kv-action);
  }
}

.btn {
  margin-left: 0.5rem;
}
