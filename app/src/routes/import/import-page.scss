.sending {
  gap: 6px;
}

.split {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 12px;

  @media (min-width: 992px) {
    grid-template-columns: min(24rem, 45%) minmax(0, 1fr);
    gap: 20px;

    .pinned {
      position: sticky;
      top: 0.25rem;
    }
  }
}
