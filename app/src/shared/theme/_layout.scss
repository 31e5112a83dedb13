.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 0.75rem;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

// Two columns, which become one when large text leaves no room.
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(8rem, 40%), 1fr));
  align-items: start;
  gap: 0.75rem;
}

.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(19rem, 100%), 1fr));
  gap: 0.75rem;
}

.grow {
  flex: 1;
  min-width: 0;
}

:where(ul, ol):is(.stack, .cluster, .card-grid, .card) {
  margin: 0;
  list-style: none;
}

:where(ul, ol):is(.stack, .cluster, .card-grid) {
  padding: 0;
}

.section-title {
  margin: 0.5rem 0.25rem 0;
  font-size: 1.0625rem;
  font-weight: 700;
}

.bar-row > :not(.icon-btn) {
  flex: 1 1 auto;
}

.bar-row > .btn {
  flex-basis: 0;
  min-width: fit-content;
}

@media (min-width: 992px) {
  .phone-only {
    display: none !important;
  }

  kv-page:not([data-width='narrow']) > .bar .bar-row {
    justify-content: end;

    > .btn {
      max-width: 15rem;
    }
  }
}

@media not all and (min-width: 992px) {
  .wide-only {
    display: none !important;
  }

  // The tab bar already keeps clear of the home bar.
  ion-tabs {
    --kv-bottom-inset: 0px;
  }
}

// Results that are being replaced. The delay spares a quick reply the flicker.
.outdated {
  opacity: 0.45;
  transition: opacity 0.15s 0.25s;
}
