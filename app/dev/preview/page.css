@font-face {
  font-family: Lato-Regular;
  src: url('/fonts/Lato-Regular.ttf');
}
@font-face {
  font-family: Lato-Bold;
  src: url('/fonts/Lato-Bold.ttf');
}
@font-face {
  font-family: Lato-Black;
  src: url('/fonts/Lato-Black.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  font-synthesis: none;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws neither scroll bars beside content nor a ring round the field being typed in. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A phone keeps a covered screen laid out. With no height, a list would lose its place. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
