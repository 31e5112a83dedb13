.caption {
  color: var(--kv-muted);
  font-size: 0.75rem;
  overflow-wrap: anywhere;
}

.user-text {
  user-select: text;
}

:host(.event) {
  justify-self: center;
  max-width: 90%;
  padding-block: 2px;
  font-size: 0.8125rem;
  text-align: center;
  text-wrap: balance;

  .caption {
    font-size: inherit;
  }
}

:host(:not(.event)) {
  justify-self: start;
  max-width: 85%;
  padding: 8px 12px;
  border-radius: var(--kv-radius);
  background: var(--bubble, var(--kv-surface));
}

:host(.own:not(.event)) {
  justify-self: end;
}

:host(.own.message) {
  background: var(--kv-action-fill);
  color: var(--kv-on-action);

  .caption {
    color: inherit;
  }
}

:host(.note) {
  background: var(--kv-waiting-soft);

  .caption {
    color: var(--kv-waiting);
  }
}
