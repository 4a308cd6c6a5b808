/* As on a phone, a text input has no focus ring, and a multiline one grows with its text. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}
