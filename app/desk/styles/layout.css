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
