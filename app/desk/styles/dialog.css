dialog {
  background: var(--surface);
  border: var(--rule);
  border-radius: 12px;
  box-shadow: 0 8px 32px var(--scrim);
  color: inherit;
  margin-top: 10vh;
  max-height: 86vh;
  overflow-wrap: anywhere;
  padding: 16px 20px 20px;
  width: 480px;

  &[open] {
    display: grid;
    gap: 12px;
    grid: auto-flow max-content / minmax(0, 1fr);
  }

  &::backdrop {
    background: var(--scrim);
    opacity: 0.6;
  }

  > header {
    align-items: center;
    display: flex;
    justify-content: space-between;
    margin-right: -8px;
  }

  > footer {
    display: flex;
    gap: 8px;
    justify-content: end;

    .button {
      min-height: 34px;
      padding: 0 14px;
    }
  }

  > .link {
    justify-self: start;
  }

  &.enlarged {
    margin-top: auto;
    max-height: 96vh;
    width: fit-content;

    img {
      max-height: calc(96vh - 84px);
      max-width: 100%;
    }
  }
}

.choices {
  display: grid;
  gap: 6px;

  .choice {
    border-color: var(--divider);
    font-size: 14px;
    justify-content: space-between;
    padding: 8px 12px;
    text-align: left;
  }

  .choice:focus {
    outline: 2px solid var(--teal);
  }

  small {
    display: block;
  }
}
