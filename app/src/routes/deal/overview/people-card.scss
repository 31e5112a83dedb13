.cover {
  display: grid;
  flex: none;
  width: 48px;
  height: 48px;
  overflow: hidden;
  border-radius: 0.5rem;
  background: var(--kv-field);
}

.lines {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  overflow-wrap: anywhere;
}

.list-row {
  min-height: 44px;

  &:disabled {
    opacity: 0.45;
  }
}

.person .lines {
  flex-basis: 9rem;
}

.person {
  flex-wrap: wrap;
  gap: 0;
  padding-block: 6px;
  padding-right: 6px;
}

.contacts {
  user-select: text;
}

.icon-btn,
.action {
  color: var(--kv-action);
}
