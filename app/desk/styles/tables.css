.table {
  border-collapse: separate;
  border-spacing: 0;
  font-size: 13px;
  width: 100%;

  :is(td, th) {
    border-top: var(--rule);
    font-weight: normal;
    padding: 5px 8px;
    text-align: left;
  }

  thead th {
    background: var(--backdrop);
    color: var(--inkMuted);
    font-size: 12px;
    font-weight: 600;
    white-space: nowrap;
  }

  td small {
    display: block;
  }
}

.claims,
.audit {
  tr > :first-child {
    padding-left: 16px;
  }
}

.claims {
  td:nth-child(-n + 3) {
    min-width: 160px;
    overflow-wrap: anywhere;
  }

  td:nth-child(4) {
    white-space: nowrap;
  }

  td:last-child {
    padding-right: 16px;
    width: 1px;
  }

  .button {
    max-width: none;
    white-space: nowrap;
  }
}

.audit td:not(:last-child) {
  white-space: nowrap;
}

.audit td:last-child {
  min-width: 320px;
}

.found a {
  border-top: var(--rule);
  color: inherit;
  display: grid;
  outline-offset: -2px;
  padding: 6px 12px;
  text-decoration: none;
}
