ion-toast {
  --background: var(--kv-ink);
  --color: var(--kv-surface);
  --button-color: var(--kv-surface);
  --border-radius: var(--kv-radius-control);
  --box-shadow: var(--kv-shadow);
  --max-width: 30rem;
  font-size: 0.9375rem;

  &::part(button) {
    min-height: 44px;
    color: var(--kv-surface);
    font-size: 0.9375rem;
    font-weight: 700;
    letter-spacing: 0;
    text-transform: none;
  }
}

ion-modal.sheet {
  --width: min(100%, 36rem);
  --height: auto;
  --background: var(--kv-surface);
  --border-radius: 20px 20px 0 0;
  --backdrop-opacity: 0.45;
  align-items: end;

  .ion-page {
    position: relative;
    contain: content;
  }

  @media (min-width: 992px) {
    --border-radius: 20px;
    align-items: center;
  }
}

ion-action-sheet[class] {
  --background: var(--kv-surface);
  --color: var(--kv-muted);
  --button-color: var(--kv-ink);
  --button-background: var(--kv-surface);
  --backdrop-opacity: 0.45;

  &.md .action-sheet-container {
    overflow: hidden;
    border-radius: 1.25rem 1.25rem 0 0;
  }
}
