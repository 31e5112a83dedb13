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
  min-height: 48px;
  padding: 10px 14px;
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
  padding-right: 36px;
  background-image: linear-gradient(45deg, $stroke), linear-gradient(135deg, $stroke);
  background-position:
    right 21px center,
    right 15px center;
  background-repeat: no-repeat;
  background-size: 7px 7px;
  text-overflow: ellipsis;
}

.with-unit {
  display: flex;
  align-items: center;
  gap: 6px;
  padding-block: 0;
  white-space: nowrap;
  container-type: inline-size;

  // With large text, a long figure and its unit shrink together to fit.
  > input,
  > span {
    font-size: clamp(16px, (100cqw - 8px) * 1.55 / var(--letters, 1), 1em);
  }

  input {
    flex: 1;
    align-self: stretch;
    width: 0;
    min-height: 1.75rem;
    padding: 0;
    border: 0;
    background: none;
    outline: none;
  }
}

input[type='checkbox'] {
  display: inline-grid;
  flex: none;
  width: 22px;
  height: 22px;
  margin: 0;
  border: 1.5px solid var(--kv-edge);
  border-radius: 6px;
  background: var(--kv-surface);
  appearance: none;
  cursor: pointer;
  place-content: center;

  &:is(:checked, :indeterminate) {
    border-color: transparent;
    background: var(--kv-action-fill);

    // Drawn with borders, which a high-contrast mode keeps.
    &::before {
      width: 11px;
      border-bottom: 2px solid var(--kv-on-action);
      content: '';
    }
  }

  &:checked:not(:indeterminate)::before {
    height: 6px;
    margin-top: -3px;
    border-left: 2px solid var(--kv-on-action);
    rotate: -45deg;
  }

  &[aria-invalid='true'] {
    border-color: var(--kv-danger);
  }

  &:disabled {
    cursor: not-allowed;
    opacity: 0.45;
  }
}

.tick {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding-block: 4px;
  overflow-wrap: anywhere;
  cursor: pointer;
}
