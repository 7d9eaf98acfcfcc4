/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #ffffff !important;
}

/* TextField draws its own focus border, as it does on a phone. */
input,
textarea {
  outline: none;
}
