.halves {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(26rem, 100%), 1fr));
  align-items: start;
  gap: 0.75rem;
}

.milestones li {
  display: grid;
  justify-items: start;
  gap: 4px;
  padding-left: 12px;
  border-left: 3px solid var(--kv-line);

  &.soon {
    border-color: var(--kv-waiting);
  }
}
