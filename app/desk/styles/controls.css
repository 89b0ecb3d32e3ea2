.button,
.filter :is(input, select) {
  background: var(--surface);
  border: 1px solid var(--outline);
  border-radius: 6px;
  color: var(--ink);
  font: inherit;
  font-size: 13px;
  min-height: 30px;
  padding: 0 8px;
}

.button {
  align-items: center;
  cursor: pointer;
  display: inline-flex;
  flex: none;
  font-weight: 500;
  gap: 6px;
  justify-content: center;
  max-width: 100%;

  &:is(.solid, .danger) {
    background: var(--teal);
    border-color: transparent;
    color: var(--surface);
    font-weight: 600;
    padding: 0 10px;
  }

  &.danger {
    background: var(--red);
  }

  &:is(.quiet, .link) {
    background: none;
    border-color: transparent;
    color: inherit;
  }

  &.link {
    color: var(--teal);
    font-weight: normal;
    min-height: 0;
    padding: 0;
    text-decoration: underline;
    text-underline-offset: 2px;
  }

  &.chip {
    background: var(--tealTint);
    border-color: var(--teal);
    border-radius: 99px;
    color: var(--tealDark);
  }

  &:enabled:not(.link):hover {
    background-image: linear-gradient(
      color-mix(in srgb, currentColor 9%, transparent) 0 0
    );
  }

  &:active,
  &:disabled,
  &[aria-busy='true'] {
    opacity: 0.6;
  }

  &:disabled {
    cursor: default;
  }

  &[aria-busy='true'] {
    cursor: progress;
  }
}

.filter {
  display: grid;
  gap: 2px;
  min-width: 0;

  label {
    color: var(--inkMuted);
    font-size: 12px;
  }

  :is(input, select) {
    min-width: 0;
    width: 100%;
  }

  ::placeholder {
    color: var(--inkMuted);
  }
}

[type='checkbox'] {
  accent-color: var(--teal);
  margin: 0;
}

.tools {
  align-items: end;
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 6px 10px;

  > :is(.grows, :has([type='search'])) {
    flex: 1 1 150px;
  }

  &.labeled {
    gap: 12px;
    padding: 10px 16px 12px;
  }
}

.pager {
  align-items: center;
  color: var(--inkMuted);
  display: flex;
  font-size: 13px;
  margin-left: auto;
  white-space: nowrap;

  .button {
    padding: 0 3px;
  }
}
