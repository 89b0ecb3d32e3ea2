.desk {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;

  main {
    display: grid;
    flex: 1;
    grid-template: minmax(0, 1fr) / minmax(0, 1fr);
    min-height: 0;
  }
}

.bar {
  align-items: center;
  background: var(--bar);
  color: var(--onBar);
  display: flex;
  flex-wrap: wrap;
  gap: 0 8px;
  min-height: 44px;
  padding: 0 10px;

  nav {
    display: flex;
    flex: 1 1 auto;
    flex-wrap: wrap;
  }

  a {
    align-items: center;
    border-block: 3px solid transparent;
    color: inherit;
    display: flex;
    gap: 6px;
    min-height: 44px;
    padding: 0 14px;
    text-decoration: none;

    &:hover {
      border-bottom-color: currentColor;
    }

    &[aria-current] {
      border-bottom-color: var(--amber);
      font-weight: 600;
    }
  }

  :focus-visible {
    outline-color: var(--onBar);
    outline-offset: -2px;
  }
}

.brand {
  align-items: center;
  display: flex;
  font-size: 16px;
  font-weight: 700;
  gap: 6px;
  margin-right: 16px;

  img {
    width: 30px;
  }
}

.sign-in > div {
  border: var(--rule);
  border-radius: 14px;
  display: flex;
  flex-direction: column;
  margin: auto;
  max-height: 100%;
  overflow: hidden;
  width: min(460px, 100%);
}

.panes {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 7fr) minmax(0, 5fr);

  &.narrow-first {
    grid-template-columns: 300px minmax(0, 1fr);
  }

  > :first-child {
    border-right: var(--rule);
  }
}

.pane {
  background: var(--surface);
  display: flex;
  flex-direction: column;
}

.scrolls {
  flex: 1;
  min-height: 0;
}

.scrolls,
.page {
  outline-offset: -2px;
  overflow: auto;
  position: relative;
}

.page,
.stack {
  align-content: start;
  display: grid;
  gap: 12px;
  grid: auto-flow max-content / minmax(0, 1fr);
}

.page {
  padding: 12px max(12px, 50% - 800px);
}

.blank {
  color: var(--inkMuted);
  display: grid;
  padding: 24px;
  place-content: center;
}

.card {
  background: var(--surface);
  border: var(--rule);
  border-radius: 10px;
  overflow-x: auto;
}

.columns {
  align-items: start;
  display: grid;
  gap: 12px;
  grid-template-columns: repeat(auto-fit, minmax(min(440px, 100%), 1fr));
}

.line {
  align-items: center;
  display: flex;
  gap: 6px 8px;

  &.wraps {
    flex-wrap: wrap;
  }

  &.spaced {
    margin-top: 6px;
  }

  &:empty {
    display: none;
  }

  > :is(h2, .grows) {
    flex: 1;
  }
}

.section {
  display: grid;
  gap: 8px;
  grid-template-columns: minmax(0, 1fr);
  padding: 12px 16px;

  & + & {
    border-top: var(--rule);
  }

  > header {
    align-items: center;
    display: flex;
    flex-wrap: wrap;
    font-size: 13px;
    gap: 4px 14px;

    > :first-child {
      flex: 1;
    }
  }

  h3 {
    font-size: 14px;
  }
}

.facts > div {
  display: grid;
  gap: 12px;
  grid-template-columns: minmax(0, 1fr) minmax(0, 2fr);
  overflow-wrap: anywhere;
  padding: 2px 0;
}

/* A small or enlarged window gets one column, which scrolls as a whole. */
@media screen and (width < 1000px) {
  .desk {
    display: block;
    overflow: auto;
  }

  .panes {
    display: block;
  }

  .panes > :first-child > .scrolls {
    flex: none;
    max-height: 50vh;
  }

  .report > .scrolls {
    flex: none;
  }
}
