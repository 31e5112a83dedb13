.note {
  display: flex;
  gap: 4px;
  align-items: flex-end;
}

label {
  display: grid;
  gap: 4px;
}

label textarea {
  min-height: 48px;
  resize: none;
  field-sizing: content;
}
