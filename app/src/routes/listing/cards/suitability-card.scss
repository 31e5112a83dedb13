.verdict {
  font-size: 1.0625rem;
  font-weight: 700;
}

.row {
  align-items: center;
}

.pill {
  padding-inline: 0.625rem 0.75rem;
}

.need {
  display: flex;
  gap: 0.5rem;
  align-items: center;

  .muted {
    display: inline-block;
  }
}

ion-icon {
  font-size: 1.125rem;
}

.value {
  font-weight: 600;
}
