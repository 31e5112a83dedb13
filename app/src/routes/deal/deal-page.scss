.room,
.overview {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
}

.subject {
  min-height: 1lh;
  margin: -8px 4px 4px;
}

.to-messages {
  position: relative;

  .count {
    position: absolute;
    top: 2px;
    right: 0;
  }
}

@media (min-width: 992px) {
  .room {
    grid-template: minmax(0, 1fr) / repeat(2, minmax(0, 1fr));
    gap: 16px;
    width: 100%;
    max-width: 72rem;
    height: 100%;
    margin-inline: auto;
    padding: 4px var(--kv-gutter) 16px;
  }

  .overview {
    grid-auto-rows: max-content;
    overflow-y: auto;
    border-radius: var(--kv-radius);
    scrollbar-width: thin;
  }

  .talk {
    --bubble: var(--kv-field);
    display: grid;
    grid-template: minmax(0, 1fr) auto / minmax(0, 1fr);
    overflow: hidden;
    border-radius: var(--kv-radius);
    background: var(--kv-surface);
  }

  kv-composer {
    padding: 12px;
    border-top: 1px solid var(--kv-line);
  }
}
