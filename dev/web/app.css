@import '../../admin/styles/fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* The kit's fields draw their own focus ring. */
input,
textarea {
  outline: none;
}

/*
 * The navigators hide a covered screen with `display: none`. FlashList then measures its rows as
 * zero high and mounts all of them.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone cannot focus locked content; in a browser the Tab key could. */
#lockable-content[aria-hidden='true'] * {
  visibility: hidden !important;
}

/* On a phone, a multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone applies a Switch's `thumbColor` in both states; react-native-web only while it is off. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
