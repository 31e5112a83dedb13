form,
.folded {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1rem;
}

.major ::ng-deep .field-head {
  font-size: inherit;
  font-weight: 700;
  color: inherit;
}

h3 {
  margin: 0.25rem 0 -0.25rem;
  padding-top: 1rem;
  font-size: 1.0625rem;
  font-weight: 700;
  border-top: 1px solid var(--kv-line);
}

.fold {
  margin-bottom: -0.5rem;
  padding-top: 0.5rem;
  border-top: 1px solid var(--kv-line);
}

summary {
  font-size: 1.0625rem;
  font-weight: 700;

  small {
    display: block;
    font-weight: 400;
  }
}

.folded {
  padding-block: 0.75rem 0.5rem;
}

.columns {
  align-items: start;
}

.bar {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  min-width: 0;

  .soft {
    flex: 1 1 auto;
  }

  .primary {
    flex: 100 1 10rem;
  }
}

kv-drop-filter {
  width: 100%;
}
