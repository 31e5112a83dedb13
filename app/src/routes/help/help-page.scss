kv-help-page .guide {
  gap: 0.75rem;
  line-height: 1.5;

  h2 {
    font-size: 1.25rem;
  }

  h3 {
    margin-top: 0.75rem;
    font-size: 1.0625rem;
  }

  ol,
  ul {
    margin: 0;
    padding-left: 1.5em;
  }

  li + li {
    margin-top: 0.5rem;
  }

  li::marker {
    color: var(--kv-muted);
  }

  img {
    display: block;
    width: min(100%, 260px);
    margin: 0.5rem auto;
    border-radius: var(--kv-radius);
    aspect-ratio: 390 / 740;
    box-shadow: 0 0 0 1px var(--kv-line);
  }
}
