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

.page.narrow {
  padding-inline: max(12px, 50% - 400px);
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

.button.on-phones {
  display: none;
}

/* A small or enlarged window gets one column, which scrolls as a whole. */
@media screen and (width < 1000px) {
  .desk {
    display: block;
    overflow: auto;

    > [role='status'] {
      bottom: 0;
      position: sticky;
    }
  }

  .panes {
    display: flex;
    flex-direction: column;
  }

  .page {
    overflow: visible;
  }

  .panes .scrolls {
    flex: none;
  }

  .narrow-first > :first-child > .scrolls {
    max-height: 50vh;
  }

  .pane.blank {
    display: none;
  }

  .selection {
    bottom: 0;
    position: sticky;
  }

  .pane.report {
    border-bottom: 12px solid var(--backdrop);
    order: -1;
  }

  .button.on-phones {
    align-self: start;
    display: inline-flex;
  }
}

@media (pointer: coarse) {
  .button:not(.link),
  .filter :is(input, select) {
    min-height: 44px !important;
    min-width: 44px;
  }

  .button.keys,
  .button kbd {
    display: none;
  }
}
