.sides {
  margin: -4px -16px;
}

.list-row {
  flex-wrap: wrap;
  gap: 4px 8px;
  min-height: 44px;
  padding-block: 4px;
  font-size: 0.9375rem;

  &:disabled {
    color: inherit;
    opacity: 1;
  }
}

.grow {
  flex-basis: 6rem;
  min-width: 0;
}

.truncate {
  display: block;
}

.cluster > * {
  flex: 1;
  min-width: fit-content;
}
