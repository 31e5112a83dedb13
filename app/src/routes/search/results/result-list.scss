:host {
  flex: 1;
  min-height: 0;
}

cdk-virtual-scroll-viewport {
  height: 100%;
  overscroll-behavior: contain;

  ::ng-deep .cdk-virtual-scroll-content-wrapper {
    width: 100%;
  }
}

.cards {
  display: grid;
  grid-template-columns: repeat(var(--columns), minmax(0, 1fr));
  gap: 0.75rem;
  padding: 0.125rem 0.75rem 0.625rem;
}

.end {
  display: grid;
  grid-column: 1 / -1;
  gap: 0.5rem;
  place-content: start center;
  padding-top: 1rem;
  text-align: center;
}
