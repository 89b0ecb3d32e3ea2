.report {
  > header {
    border-bottom: var(--rule);
    display: grid;
    gap: 6px;
    padding: 6px 16px 8px;

    h2 .code {
      color: var(--inkMuted);
      font-size: 14px;
      font-weight: normal;
      margin-left: 4px;
    }
  }

  > footer {
    border-top: var(--rule);
    padding: 8px 16px;
  }

  > .scrolls {
    outline-width: 1px;
  }
}

.properties {
  display: grid;
  gap: 4px;
  grid-template-columns: repeat(3, minmax(0, 1fr));

  .property {
    background-color: var(--backdrop);
    border-color: transparent;
    display: block;
    overflow-wrap: anywhere;
    padding: 3px 8px;
    text-align: left;

    &:disabled {
      opacity: 1;
    }
  }

  .of-assignee {
    grid-column: span 2;
  }

  small {
    display: block;
    font-size: 11px;
    font-weight: normal;
  }
}

.description {
  font-size: 16px;
  line-height: 1.5;
}

.thumbnail,
.button.thumbnail {
  background: var(--backdrop);
  border-color: var(--divider);
  height: 108px;
  overflow: hidden;
  padding: 0;
  width: 144px;

  img {
    height: 100%;
    object-fit: cover;
    width: 100%;
  }
}

.event {
  display: grid;
  gap: 1px;
  overflow-wrap: anywhere;

  &:is(.addendum, .agency_message, .note, .reporter_message) {
    background: var(--backdrop);
    border-radius: 8px;
    padding: 8px 10px;
  }

  &:is(.addendum, .reporter_message) {
    background: var(--tealTint);
  }

  &.note {
    background: var(--amberTint);
  }

  > .line {
    margin-top: 4px;
  }
}

.history li {
  border-left: 2px solid var(--divider);
  font-size: 13px;
  margin-left: 4px;
  padding: 0 0 10px 14px;
  position: relative;

  &:last-child {
    border-color: transparent;
    padding-bottom: 0;
  }

  &::before {
    background: var(--outline);
    border-radius: 50%;
    content: '';
    height: 8px;
    left: -5px;
    position: absolute;
    top: 5px;
    width: 8px;
  }
}

.report-lines li {
  display: grid;
  font-size: 13px;
  gap: 3px;
  padding: 6px 0;

  & + li {
    border-top: var(--rule);
  }

  small {
    margin-left: auto;
  }
}

.night {
  background: var(--backdrop);
  border-radius: 6px;
  font-size: 12px;
  margin: 0 -8px;
  padding: 4px 8px;
}
