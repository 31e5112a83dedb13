@use '../../shared/thread/room';

.room {
  width: 100%;
  height: 100%;
  margin-inline: auto;
}

.overview,
.details,
.talk {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
}

.overview,
.details {
  grid-auto-rows: max-content;
  gap: 12px;
}

.overview {
  overflow-y: auto;
  scrollbar-width: thin;
}

.talk {
  grid-template-rows: minmax(0, 1fr) auto;
  overflow: hidden;
}

.warning {
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--kv-danger);
}

.subject {
  min-height: 1lh;
  margin: -8px 4px 4px;
}

@media not all and (min-width: 992px) {
  .room {
    display: flex;
    flex-direction: column;
    max-width: 46rem;
  }

  .on-chat .overview {
    @include room.pinned;
  }

  .talk {
    flex: 1;
  }

  .room:not(.on-chat) .overview {
    padding: 12px var(--kv-gutter) calc(1.5rem + var(--ion-safe-area-bottom));
  }

  .on-chat .details,
  .room:not(.on-chat) :is(kv-move-cards, .talk) {
    display: none;
  }
}

@media (min-width: 992px) {
  .room {
    display: grid;
    grid-template: minmax(0, 1fr) / repeat(2, minmax(0, 1fr));
    gap: 16px;
    max-width: 72rem;
    padding: 4px var(--kv-gutter) 16px;
  }

  .overview,
  .talk {
    border-radius: var(--kv-radius);
  }

  .talk {
    --bubble: var(--kv-field);
    background: var(--kv-surface);
  }

  kv-composer {
    padding: 12px;
    border-top: 1px solid var(--kv-line);
  }
}
