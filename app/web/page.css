@font-face {
  font-display: block;
  font-family: MaterialIcons-Regular;
  src: url('./icons/icons.woff2?inline');
}

html,
body,
#root {
  height: 100%;
}

body {
  background: var(--backdrop);
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial,
    sans-serif;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* For screen readers only. */
#announcements {
  clip-path: inset(50%);
  height: 1px;
  overflow: hidden;
  position: absolute;
  top: 0;
  width: 1px;
}
