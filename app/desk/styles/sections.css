.line {
  align-items: center;
  display: flex;
  gap: 6px 8px;

  &.wraps {
    flex-wrap: wrap;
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

.entry .section {
  gap: 14px;

  .tabs {
    gap: 6px;
  }

  .filter label {
    color: inherit;
    font-size: 16px;
    font-weight: 600;
  }

  .filter input {
    border-radius: 10px;
    font-size: 16px;
    min-height: 48px;
    padding: 0 12px;
  }

  .choices {
    margin-top: 4px;
  }
}
