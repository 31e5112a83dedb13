// The card above a thread. It scrolls by itself before it takes the thread's room, and gives way to a keyboard.
@mixin pinned {
  flex: none;
  max-height: max(58%, min(100% - 6rem, 20rem));
  overflow-y: auto;
  padding: 8px var(--kv-gutter) 4px;
  scrollbar-width: thin;

  @media (max-height: 540px) {
    :host:has(kv-composer textarea:focus) & {
      display: none;
    }
  }
}
