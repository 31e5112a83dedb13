.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 0.375rem;
}

.field-head {
  display: flex;
  justify-content: space-between;
  gap: 0.5rem;
  color: var(--kv-muted);
  font-size: 0.8125rem;
  font-weight: 500;
}

.field-hint {
  color: var(--kv-muted);
  font-size: 0.8125rem;

  &:empty {
    display: none;
  }
}

.control {
  width: 100%;
  min-height: 3rem;
  padding: 0.625rem 0.875rem;
  border: 1px solid var(--kv-line);
  border-radius: var(--kv-radius-control);
  background-color: var(--kv-field);
  // Anything smaller makes Safari zoom in on focus.
  font-size: var(--kv-control-size, 1rem);
  letter-spacing: var(--kv-control-spacing, 0);
  appearance: none;

  &:focus,
  &:focus-within {
    background-color: var(--kv-surface);
    outline: 2px solid var(--kv-action);
    outline-offset: -1px;
  }

  &[aria-invalid='true'],
  &:has([aria-invalid='true']) {
    border-color: var(--kv-danger);
    outline-color: var(--kv-danger);
  }

  &:disabled,
  &:has(input:disabled) {
    opacity: 0.5;
  }
}

::placeholder {
  color: var(--kv-muted);
  opacity: 1;
}

textarea.control {
  display: block;
  resize: vertical;
}

select.control {
  $stroke:
    transparent 40%,
    var(--kv-muted) 42% 58%,
    transparent 60%;
  padding-right: 2.25rem;
  background-image: linear-gradient(45deg, $stroke), linear-gradient(135deg, $stroke);
  background-position:
    right 1.3125rem center,
    right 0.9375rem center;
  background-repeat: no-repeat;
  background-size: 0.4375rem 0.4375rem;
  text-overflow: ellipsis;
}

.with-unit {
  display: flex;
  align-items: center;
  gap: 0.375rem;
  padding-block: 0;
  white-space: nowrap;

  input {
    flex: 1;
    align-self: stretch;
    width: 0;
    padding: 0;
    border: 0;
    background: none;
    outline: none;
  }
}

input:is([type='checkbox'], [type='radio']) {
  flex: none;
  width: 1.375rem;
  height: 1.375rem;
  margin: 0;
  accent-color: var(--kv-action-fill);
}

.tick {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 2.75rem;
  cursor: pointer;
}
