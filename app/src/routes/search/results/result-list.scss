:host {
  flex: 1;
  min-height: 0;
}

cdk-virtual-scroll-viewport {
  height: 100%;
  overscroll-behavior: contain;
  // A card that gets the focus must not stay under the Map button.
  scroll-padding-bottom: 7rem;

  ::ng-deep .cdk-virtual-scroll-content-wrapper {
    width: 100%;
  }
}

.cards {
  display: grid;
  grid-template-columns: repeat(var(--columns), minmax(0, 1fr));
  gap: 12px;
  padding: 2px 12px 10px;
}

.end {
  display: grid;
  grid-column: 1 / -1;
  gap: 0.5rem;
  align-content: start;
  justify-items: center;
  padding-top: 1rem;
  text-align: center;
}
