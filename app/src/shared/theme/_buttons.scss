@mixin tint {
  background-image: linear-gradient(var(--kv-pressed), var(--kv-pressed));
}

// Lets a control look slimmer than the 44 px that a thumb needs.
@mixin thumb-sized {
  position: relative;

  &::before {
    position: absolute;
    inset: min(0px, calc(50% - 22px)) 0;
    content: '';
  }
}

.btn,
.pill,
.icon-btn {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  text-align: center;
  text-decoration: none;
  user-select: none;

  &:disabled {
    cursor: not-allowed;
    opacity: 0.45;
  }
}

.btn {
  max-width: 100%;
  min-height: 48px;
  padding: 8px 18px;
  border-radius: var(--kv-radius-control);
  background-color: var(--kv-action-soft);
  color: var(--kv-action);
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.2;

  ion-icon {
    font-size: 1.25em;
  }

  &.primary {
    background-color: var(--kv-action-fill);
    color: var(--kv-on-action);
  }

  &.danger {
    background-color: var(--kv-danger-soft);
    color: var(--kv-danger);
  }

  &.plain {
    background-color: transparent;
  }

  &.dark {
    border-radius: 1.5rem;
    background-color: var(--kv-ink);
    color: var(--kv-surface);
  }

  &.small {
    @include thumb-sized;
    min-height: 38px;
    padding: 6px 14px;
    font-size: 0.875rem;
  }

  // Out of sight, until a keyboard reaches it.
  &.skip:not(:focus) {
    clip-path: inset(50%);
  }

  &.block {
    display: flex;
    width: 100%;
  }
}

.icon-btn {
  flex: none;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  color: var(--kv-ink);
  font-size: 22px;

  // Over a photo.
  &.raised {
    padding: 3px;
    background-clip: content-box;
    background-color: var(--kv-surface);
  }
}

.pill {
  @include thumb-sized;
  flex: none;
  max-width: 100%;
  min-height: 36px;
  padding: 4px 14px;
  border: 1px solid var(--kv-line);
  border-radius: 1.125rem;
  background-color: var(--kv-surface);
  color: var(--kv-ink);
  font-size: 0.875rem;

  &.selected,
  &[aria-pressed='true'],
  &[aria-selected='true'],
  &[aria-current]:not([aria-current='false']) {
    border-color: var(--kv-ink);
    background-color: var(--kv-ink);
    color: var(--kv-surface);
  }
}

.pills {
  display: flex;
  gap: 6px;
  overflow-x: auto;
  margin: -0.25rem calc(-1 * var(--kv-gutter));
  padding: 0.25rem var(--kv-gutter);
  scrollbar-width: none;

  .pill {
    max-width: none;
  }
}

.link {
  @include thumb-sized;
  color: var(--kv-action);
  font-weight: 500;
  text-align: left;
  text-decoration: none;

  &:hover {
    text-decoration: underline;
  }

  &:active,
  &:disabled {
    opacity: 0.6;
  }
}

:is(.btn, .pill, .icon-btn, a.list-row, button.list-row, a.card):not(:disabled) {
  &:active {
    @include tint;
  }

  @media (hover: hover) {
    &:hover {
      @include tint;
    }
  }
}

// Set by `StrayTaps`.
[data-held],
[data-held] *,
[data-held]::part(button) {
  pointer-events: none !important;
}
