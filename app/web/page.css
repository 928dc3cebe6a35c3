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

/* React Native's defaults for the elements of components/bare. Any style outranks them. */
:where(.view, .text) {
  position: relative;
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

:where(.view) {
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-height: 0;
  padding: 0;
  border: 0 solid;
  background-color: transparent;
}

:where(.text) {
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

button:enabled {
  cursor: pointer;
  touch-action: manipulation;
}

button:enabled:active {
  opacity: var(--pressed);
}
