:host {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: clamp(16px, 4%, 32px);
  border-radius: var(--kv-radius);
  background: var(--kv-surface);
  font-size: 0.875rem;

  > * {
    flex: none;
  }
}

h2 {
  --lines: 3;
  font-size: 1.25rem;
}

.subject,
.halves {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 24px;
}

.subject .grow {
  flex: 2 1 18rem;
}

.sum {
  flex: 1 1 15rem;
  container-type: inline-size;

  @media print, (min-width: 700px) {
    text-align: right;
  }
}

.photos {
  display: grid;
  grid: 1fr 1fr / 2fr 1fr;
  gap: 4px;
  overflow: hidden;
  aspect-ratio: 9 / 4;
  border-radius: var(--kv-radius-control);

  > :first-child,
  > :nth-child(2):last-child {
    grid-row: span 2;
  }

  > :only-child {
    grid-column: span 2;
  }
}

section {
  display: flex;
  flex: 1 1 18rem;
  flex-direction: column;
  min-width: 0;

  .row {
    padding-block: 0.15em;
    border-top: 1px solid var(--kv-line);
  }
}

h3 {
  margin-bottom: 4px;
}

.total {
  font-weight: 600;
}

figure {
  margin-top: 10px;
}

.map {
  position: relative;

  img {
    display: block;
    width: 100%;
    height: 180px;
    border-radius: var(--kv-radius-control);
    object-fit: cover;
  }

  ion-icon {
    position: absolute;
    bottom: 50%;
    left: 50%;
    color: var(--kv-action-fill);
    font-size: 36px;
    translate: -50%;
  }
}

.description {
  --lines: 6;
}

.notes {
  --lines: 4;
  padding: 8px 12px;
  border-radius: var(--kv-radius-control);
  background: var(--kv-field);
}

figcaption,
.foot {
  font-size: 0.6875rem;
}

a {
  color: inherit;
  text-decoration: none;
}

@media print {
  :host {
    overflow: hidden;
    height: 276mm;
    padding: 0;
    border-radius: 0;
    font-size: 12.5px;
    break-inside: avoid;
  }

  .photos {
    flex: 1 1 0;
    max-height: 125mm;
    aspect-ratio: auto;
  }

  .foot {
    margin-top: auto;
  }
}
