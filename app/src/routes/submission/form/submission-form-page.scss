.restored {
  display: flex;
  gap: 8px;
  align-items: center;
  padding-block: 6px;
}

.intro {
  margin: 2px 4px 0;
}

.fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(9rem, 100%), 1fr));
  gap: 16px 12px;
  // Controls line up under labels of one or two lines, until something is written beneath one of them.
  align-items: end;

  &:has(.has-note) {
    align-items: start;
  }
}

@media (min-width: 992px) {
  .fields {
    grid-template-columns: 1fr 1fr;
  }
}
