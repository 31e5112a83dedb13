.box {
  position: relative;

  > ion-icon {
    position: absolute;
    top: calc(50% - 9px);
    left: 12px;
    font-size: 18px;
    color: var(--kv-muted);
    pointer-events: none;
  }
}

input {
  padding-inline: 40px 44px;
  text-overflow: ellipsis;

  &:placeholder-shown {
    padding-right: 0.5rem;
  }
}

.icon-btn {
  position: absolute;
  top: calc(50% - 22px);
  right: 0;
  color: var(--kv-muted);
}

.remark {
  display: flex;
  flex-wrap: wrap;
  column-gap: 12px;
  align-items: center;
  margin: 4px 0;
  color: var(--kv-muted);
  overflow-wrap: anywhere;

  // It lines up with the words when it wraps under them.
  .btn {
    margin-inline: -6px;
    padding-inline: 6px;
  }
}
