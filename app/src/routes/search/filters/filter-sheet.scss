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

summary {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  font-weight: 600;
  color: var(--kv-action);
  cursor: pointer;

  &::-webkit-details-marker {
    display: none;
  }

  ion-icon {
    flex: none;
  }

  [open] > & ion-icon {
    rotate: 180deg;
  }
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
