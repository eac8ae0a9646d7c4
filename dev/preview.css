/* A multiline input grows with its text on a phone. A browser does so only with this rule. */
textarea {
  field-sizing: content;
}
