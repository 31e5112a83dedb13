:host {
  display: flex;
  flex-direction: column;
  max-height: calc(100vh - 32px - var(--ion-safe-area-top));
  max-height: calc(100dvh - 32px - var(--ion-safe-area-top));
  padding-bottom: var(--ion-safe-area-bottom);
}

.head {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 10px 6px 4px 16px;
}

h2 {
  min-width: 0;
  font-size: var(--kv-heading-size);
}

.body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  grid-auto-rows: max-content;
  gap: 1rem;
  overflow-y: auto;
  padding: 4px 16px 16px;
  outline-offset: -2px;
  overscroll-behavior: contain;
}

.bar-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 12px 16px;
  border-top: 1px solid var(--kv-line);
}

.body:empty,
.bar-row:empty {
  display: none;
}
