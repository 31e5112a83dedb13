progress {
  width: 100%;
  accent-color: var(--kv-action-fill);
}
