p {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0 0.5rem;
  padding: 0.375rem 1rem;
  background: var(--kv-waiting-soft);
  color: var(--kv-waiting);
  font-size: 0.8125rem;
}

button {
  min-height: 44px;
  margin-block: -0.375rem;
}

// It floats below the header and comes late, so a quick reply neither flashes it nor moves the screen.
.refreshing {
  position: absolute;
  top: calc(100% + 6px);
  left: 50%;
  border-radius: 1rem;
  pointer-events: none;
  translate: -50%;
  animation: appear 0s 0.6s backwards;
}

@keyframes appear {
  from {
    visibility: hidden;
  }
}
