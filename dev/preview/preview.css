/* Text fields behave as on a phone: they grow with their text and have no browser chrome. */
textarea {
  field-sizing: content;
  resize: none;
}

input,
textarea {
  outline: none;
}

/* react-native-web ignores the ellipsizeMode of the month grid's titles. */
[aria-label="日付"] [role="radio"] [dir="auto"] {
  text-overflow: clip;
}
