:host {
  gap: 0;
}

.tick,
label,
.file {
  display: flex;
  gap: 0.625rem;
  align-items: center;
  width: 100%;
  min-height: 2.75rem;
  cursor: pointer;
}

input {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  margin: 0;
  accent-color: var(--kv-done);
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
  padding-block: 0.25rem;
}

.when {
  display: block;
}

h3:not(:first-child) {
  margin-top: 0.75rem;
}
