.restored {
  display: flex;
  gap: 0.5rem;
  align-items: center;
  padding-block: 0.375rem;
}

.intro {
  margin: 0.125rem 0.25rem 0;
}

.fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(9rem, 100%), 1fr));
  gap: 1rem 0.75rem;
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
