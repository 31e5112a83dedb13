:host {
  position: absolute;
  z-index: 1;
  top: 0;
  left: 50%;
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--kv-surface);
  box-shadow: var(--kv-shadow);
  color: var(--kv-action);
  font-size: 22px;
  pointer-events: none;
}

:host(.refreshing) ion-icon {
  animation: turn 0.8s linear infinite;
}

@keyframes turn {
  to {
    transform: rotate(1turn);
  }
}
