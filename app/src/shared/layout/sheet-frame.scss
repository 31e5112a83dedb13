:host {
  display: flex;
  flex-direction: column;
  max-height: calc(100vh - 2rem - var(--ion-safe-area-top));
  max-height: calc(100dvh - 2rem - var(--ion-safe-area-top));
  padding-bottom: var(--ion-safe-area-bottom);
}

.head {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0.625rem 0.375rem 0.25rem 1rem;
}

h2 {
  font-size: 1.25rem;
}

.body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1rem;
  overflow-y: auto;
  padding: 0.25rem 1rem 1rem;
  overscroll-behavior: contain;
}

.bar-row {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  padding: 0.75rem 1rem;
  border-top: 1px solid var(--kv-line);
}

.body:empty,
.bar-row:empty {
  display: none;
}
