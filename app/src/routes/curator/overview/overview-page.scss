.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(7.5rem, 40%), 1fr));
  gap: 16px;
  margin: 0;

  @media (min-width: 992px) {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }

  div {
    display: grid;
    align-content: space-between;
  }
}

dd {
  margin: 0;
  font-size: 1.625rem;
  font-weight: 700;
}

.charts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(20rem, 100%), 1fr));
  gap: 12px;
}

.charts > * {
  container-type: inline-size;
}

.note {
  margin-top: 12px;
}
