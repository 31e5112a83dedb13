:host {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  min-width: 0;
}

progress,
p {
  width: 100%;
  margin-bottom: 4px;
  text-align: right;
}

.icon-btn {
  margin-bottom: 2px;
  color: var(--kv-muted);

  &[aria-pressed='true'] {
    color: var(--kv-waiting);
  }
}

.box {
  position: relative;
  flex: 1;
  min-width: 0;

  &::after {
    display: block;
    max-height: 9rem;
    overflow: hidden;
    padding: calc(12px - 1px) 14px;
    border: 1px solid;
    font-size: 1rem;
    line-height: 1.5;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
    visibility: hidden;
    content: attr(data-text) '\a0';
  }
}

textarea.control {
  position: absolute;
  height: 100%;
  padding: calc(12px - 1px) 14px;
  line-height: 1.5;
  resize: none;

  &::placeholder {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .note & {
    background: var(--kv-waiting-soft);
  }
}

.btn {
  width: 48px;
  margin-left: 8px;
  padding: 0;
}
