/* The colors are the app's palette, which the build declares. */

* {
  box-sizing: border-box;
}

body {
  --rule: 1px solid var(--divider);
  color: var(--ink);
  font-size: 14px;
  line-height: 1.4;
}

h1,
h2,
h3,
h4,
p,
dl,
dd,
ol,
ul {
  margin: 0;
  padding: 0;
}

h1,
h2 {
  font-size: 17px;
}

ol,
ul {
  list-style: none;
}

strong,
b {
  font-weight: 600;
}

small {
  font-size: 12px;
}

small,
dt,
.muted {
  color: var(--inkMuted);
}

a {
  color: var(--teal);
  text-underline-offset: 2px;
}

:focus-visible {
  outline: 2px solid var(--teal);
  outline-offset: 1px;
}

kbd {
  border: 1px solid color-mix(in srgb, currentColor 40%, transparent);
  border-radius: 4px;
  font:
    11px/16px system-ui,
    sans-serif;
  min-width: 18px;
  padding: 0 4px;
  text-align: center;
}

.code {
  font-family: ui-monospace, Menlo, Consolas, 'Liberation Mono', monospace;
  font-size: 0.95em;
}

/* What a person typed, with their line breaks. */
.user-text {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.count {
  background: var(--amber);
  border-radius: 99px;
  color: var(--onAmber);
  font-size: 12px;
  font-weight: 600;
  padding: 0 6px;
}

.mark {
  background: var(--divider);
  border-radius: 4px;
  color: var(--ink);
  font-size: 11px;
  font-weight: 600;
  padding: 1px 5px;
  white-space: nowrap;

  &.new {
    background: var(--teal);
    color: var(--surface);
  }

  &.warning {
    background: var(--amberTint);
    color: var(--amberInk);
  }
}

.priority {
  align-items: center;
  color: var(--inkMuted);
  display: flex;
  gap: 3px;

  &.urgent {
    color: var(--red);
    font-weight: 600;
  }

  &.high {
    color: var(--amberInk);
    font-weight: 600;
  }
}

/* For screen readers only. */
.visually-hidden {
  clip-path: inset(50%);
  height: 1px;
  overflow: hidden;
  position: absolute;
  white-space: nowrap;
  width: 1px;
}
