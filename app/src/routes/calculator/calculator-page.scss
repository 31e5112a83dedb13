.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.75rem;
}

.row > .user-text {
  flex-basis: 10rem;
}

@media (min-width: 992px) {
  .layout {
    grid-template:
      'inputs answers' auto
      'inputs analysis' 1fr / minmax(0, 5fr) minmax(0, 6fr);
  }

  @each $area in answers, inputs, analysis {
    .#{$area} {
      grid-area: $area;
    }
  }
}

// A field that gets the focus must not stay under the running result.
:host ::ng-deep :is(input, select) {
  scroll-margin-top: 6rem;
}
