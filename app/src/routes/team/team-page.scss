.head {
  align-items: start;
  padding: 16px 8px 16px 16px;

  h2 {
    margin-bottom: 4px;
    font-size: 1.25rem;
  }
}

kv-registry-rows {
  padding: 0 16px 16px;
}

.hint {
  text-align: center;
}
