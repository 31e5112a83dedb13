:host {
  gap: 0;
}

.tick,
label,
.file {
  display: flex;
  gap: 10px;
  align-items: center;
  width: 100%;
  min-height: 44px;
  cursor: pointer;
}

.file {
  text-align: left;
  padding: 0;
  background: none;
  color: var(--kv-action);
  font: inherit;

  &:active,
  &[aria-busy='true'] {
    opacity: 0.6;
  }

  ion-icon {
    flex: none;
  }
}

.tick {
  flex-wrap: wrap;
  row-gap: 0;
}

label {
  flex: 1 1 10rem;
  padding-block: 4px;
}

.when {
  display: block;
}

h3:not(:first-child) {
  margin-block: 12px 6px;
}
