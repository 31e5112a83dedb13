.sending {
  gap: 0.375rem;
}

.split {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 0.75rem;

  @media (min-width: 992px) {
    grid-template-columns: 24rem minmax(0, 1fr);
    gap: 1.25rem;
  }
}
