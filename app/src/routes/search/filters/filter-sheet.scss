form {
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

.columns {
  align-items: start;
}

.bar {
  display: grid;
  flex: 1;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 0.5rem;
}

kv-drop-filter {
  grid-column: 1 / -1;
}
