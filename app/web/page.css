/* Screens scroll by themselves, as on a phone, so the page only fills the window. */
html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

button:enabled:active {
  opacity: var(--pressed);
}
