@use '../../shared/thread/room';

.room {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: 46rem;
  height: 100%;
  margin-inline: auto;
}

.pinned {
  @include room.pinned;
}

kv-thread {
  flex: 1;
}

kv-read-state {
  padding: var(--kv-gutter);
}

.subject {
  display: flex;
  align-items: center;
  gap: 12px;
  color: inherit;
  text-decoration: none;

  &:active {
    opacity: 0.6;
  }

  .truncate {
    display: block;
  }
}

.cover {
  display: grid;
  flex: none;
  width: 48px;
  height: 48px;
  overflow: hidden;
  border-radius: var(--kv-radius-control);
  background: var(--kv-field);
}

@media not all and (min-width: 992px) {
  .cluster .btn {
    flex: 1 1 auto;
  }
}

.notice {
  padding: 0 16px 4px;
  color: var(--kv-muted);
  font-size: 0.8125rem;
  text-align: center;
  text-wrap: balance;
}
