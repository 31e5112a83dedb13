.note {
  display: flex;
  gap: 0.25rem;
  align-items: flex-end;
}

label {
  display: grid;
  gap: 0.25rem;
}

label textarea {
  min-height: 3rem;
  resize: none;
  field-sizing: content;
}
