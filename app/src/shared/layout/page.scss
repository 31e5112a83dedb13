:host {
  --column: 46rem;
  background: var(--kv-ground);
}
:host([data-width='narrow']) {
  --column: 28rem;
}
:host([data-width='wide']) {
  --column: 72rem;
}
:host([data-width='full']) {
  --column: 100%;
}

.column {
  width: 100%;
  max-width: var(--column);
  margin-inline: auto;
  padding-inline: max(var(--kv-gutter), var(--ion-safe-area-left), var(--ion-safe-area-right));
}

.header {
  position: relative;
  z-index: 2;
  padding-top: var(--ion-safe-area-top);
  background: var(--kv-surface);
}

.title-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  min-height: 56px;

  &.bare {
    min-height: 12px;
  }
}

h1 {
  flex: 1 1 min-content;
  max-width: calc(100% - 30px);
  padding: 2px 4px;
  font-size: var(--kv-heading-size);
  line-height: 1.2;
  overflow-wrap: break-word;
}

h1,
.bar {
  outline: none;
}

.skip {
  position: absolute;
  top: calc(4px + var(--ion-safe-area-top));
  left: 50%;
  translate: -50%;
}

.back {
  margin-inline: -10px -4px;
}

.actions {
  display: flex;
  flex: none;
  align-items: center;
  gap: 0.25rem;
  margin-left: auto;
}

.below-title {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding-bottom: 10px;

  &:empty {
    display: none;
  }
}

.body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.75rem;
  padding-block: 0.75rem calc(1.5rem + var(--ion-safe-area-bottom));
}

.fill {
  position: relative;
  display: flex;
  flex-direction: column;
  height: 100%;
}

.bar-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding-block: 12px calc(12px + var(--kv-bottom-inset));

  &:empty {
    display: none;
  }
}

.bar {
  z-index: 2;
  background: var(--kv-surface);
  box-shadow: 0 -1px var(--kv-line);
}

@media (min-width: 992px) {
  :host(:not([data-width='full'])) {
    .header {
      background: none;
    }

    .title-row {
      margin-top: 0.75rem;
    }

    h1 {
      font-size: 1.5rem;
    }

    .body {
      padding-top: 0.25rem;
    }
  }

  .header {
    padding-top: 0;
  }
}
