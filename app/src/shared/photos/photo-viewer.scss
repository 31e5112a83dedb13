ion-modal {
  --width: 100%;
  --height: 100%;
  --border-radius: 0;
  --background: var(--kv-darkroom);
  --strip-inset: var(--ion-safe-area-bottom);
}

.slide {
  scroll-snap-align: center;
  scroll-snap-stop: always;
}

kv-photo {
  height: 100%;
  background: none;
}

.tools {
  position: absolute;
  top: calc(0.5rem + var(--ion-safe-area-top));
  right: calc(0.5rem + var(--ion-safe-area-right));
  display: flex;
  gap: 0.25rem;
}
