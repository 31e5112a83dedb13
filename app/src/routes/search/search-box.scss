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
  column-gap: 4px;
  align-items: center;
  margin: 4px 0;
  color: var(--kv-muted);
  overflow-wrap: anywhere;
}
