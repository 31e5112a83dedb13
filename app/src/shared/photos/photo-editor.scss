.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(6rem, 45%), 1fr));
  gap: 8px;
}

.tile,
.add {
  position: relative;
  aspect-ratio: 1;
}

.add {
  flex-direction: column;
  padding: 4px;
  font-size: 0.8125rem;

  ion-icon {
    font-size: 1.625rem;
  }

  &:only-child {
    grid-column: 1 / -1;
    min-height: 96px;
    aspect-ratio: auto;
    font-size: 0.9375rem;
  }
}

.picture {
  position: absolute;
  inset: 0;
  overflow: hidden;
  border-radius: var(--kv-radius-control);

  > * {
    width: 100%;
    height: 100%;
    object-fit: cover;
  }

  &[aria-pressed='true'] {
    outline: 3px solid var(--kv-action);
    outline-offset: 1px;
  }
}

.tile:is([data-state='uploading'], [data-state='failed']) .picture {
  opacity: 0.55;
}

.tile > .icon-btn {
  position: absolute;
  top: -3px;
  right: -3px;
  padding: 9px;
  font-size: 16px;
}

.tile > :is(.chip, progress, .btn) {
  position: absolute;
  bottom: 0.375rem;
  left: 0.375rem;
}

.tile > .chip {
  padding-inline: 6px;
  font-size: 0.6875rem;
  pointer-events: none;
}

.tile > :is(progress, .btn) {
  width: calc(100% - 0.75rem);
  padding-inline: 0;
  accent-color: var(--kv-action-fill);
}

.cdk-drag-placeholder {
  opacity: 0.3;
}
