.halves {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.75rem 1.5rem;

  @media (min-width: 992px) {
    grid-template-columns: minmax(0, 1fr) min(24rem, 45%);

    .btn {
      justify-self: start;
    }
  }
}

.section-title {
  flex-wrap: wrap;
}

.section-title h2 {
  font-size: inherit;
}

.link {
  font-size: 0.875rem;
}

p.list-row {
  padding-block: 1rem;
  color: var(--kv-muted);
}
