:host {
  // A mouse needs less room than a thumb, which puts twenty rows on a laptop's screen.
  --row: 28px;
  position: relative;
  display: block;
  overflow: auto;
  min-height: 0;
  border-radius: var(--kv-radius);
  background: var(--kv-surface);
  scroll-padding-top: 44px;

  @media (any-pointer: coarse) {
    --row: 44px;
  }
}

table {
  min-width: 60rem;
  table-layout: fixed;
  white-space: nowrap;
}

thead tr {
  position: sticky;
  top: 0;
  z-index: 1;
  background: var(--kv-surface);
}

thead button {
  display: inline-flex;
  align-items: center;
  justify-content: end;
  gap: 2px;
  min-width: var(--row);
  min-height: max(36px, var(--row));
  outline-offset: -2px;

  &:is(:hover, :active),
  [aria-sort] > & {
    color: var(--kv-action);
  }
}

tbody tr:hover {
  background-image: linear-gradient(var(--kv-pressed), var(--kv-pressed));
}

a {
  display: block;
  color: inherit;
  line-height: var(--row);
  text-decoration: none;
  outline-offset: -2px;

  b {
    font-weight: 500;
  }

  .small {
    line-height: 1;
  }

  &:hover b {
    color: var(--kv-action);
  }
}

input[type='checkbox'] {
  width: 18px;
  height: 18px;
}

.chip {
  padding-block: 1px;
}

.responsible {
  width: 8.5rem;

  button {
    position: relative;
    display: block;
    width: 100%;
    height: var(--row);
    color: var(--kv-action);
    text-align: left;
    outline-offset: -2px;

    &:is(:hover, :active) {
      text-decoration: underline;
    }
  }
}

.more {
  width: 44px;
  padding: 0;
}

.icon-btn {
  display: flex;
  height: var(--row);
  border-radius: 6px;
  color: var(--kv-muted);
  font-size: 1rem;
  outline-offset: -2px;
}

@each $name, $width in (status: 7.5, areaM2: 6, price: 16, pricePerM2: 6.25, updatedAt: 6.5) {
  thead .by-#{$name} {
    width: #{$width}rem;
  }
}

thead :is(.by-viewCount, .by-favouriteCount, .by-requestCount) {
  width: 3.25rem;
}

@media not all and (min-width: 1200px) {
  .by-pricePerM2,
  .by-favouriteCount {
    display: none;
  }
}

@media not all and (min-width: 1440px) {
  table:has(.responsible) :is(.by-pricePerM2, .by-favouriteCount) {
    display: none;
  }
}
