/* Text fields behave as on a phone: they grow with their text and have no browser chrome. */
textarea {
  field-sizing: content;
  resize: none;
}

input,
textarea {
  outline: none;
}
