.split {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 12px;

  @media (min-width: 992px) {
    grid-template-columns: min(26rem, 45%) minmax(0, 1fr);
    gap: 20px;
  }
}
