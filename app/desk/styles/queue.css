.strip {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 4px 0;
  padding: 0 6px 4px 10px;
}

.tabs {
  display: flex;
  flex-wrap: wrap;

  .button {
    gap: 4px;
    min-height: 28px;
    padding: 0 7px;
  }

  [aria-pressed='true'].button {
    background-color: var(--tealTint);
    border-color: var(--teal);
    color: var(--tealDark);
  }
}

/* When the tabs take two lines, the pager shares the second. */
@media screen and (width >= 720px) {
  .strip .tabs {
    display: contents;
  }
}

.filters {
  align-items: end;
  display: grid;
  gap: 6px;
  grid-template-columns: repeat(auto-fill, minmax(135px, 1fr));
  padding: 2px 10px 10px;
}

.rows {
  min-width: 580px;
  table-layout: fixed;

  /* A whole page of rows fills the window, and 20 fit a laptop's. */
  tbody tr {
    cursor: pointer;
    height: clamp(25px, (100vh - 146px) / 25, 36px);
    scroll-margin-top: 26px;
  }

  :is(td, th) {
    overflow: hidden;
    padding: 0 4px;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  thead th {
    height: 25px;
    position: sticky;
    top: 0;
    z-index: 1;
  }

  thead th:nth-child(1) {
    width: 30px;
  }

  thead th:is(:nth-child(2), :nth-child(3)) {
    width: 72px;
  }

  thead th:nth-child(4) {
    width: 88px;
  }

  thead th:nth-child(5) {
    width: 17%;
  }

  thead th:is(:nth-child(7), :nth-child(8)) {
    width: 9%;
  }

  thead th:last-child {
    width: 48px;
  }

  tr > :first-child {
    padding-left: 11px;
    text-overflow: clip;

    * {
      display: block;
    }
  }

  tr > :last-child {
    padding-right: 10px;
    text-align: right;
  }

  a {
    outline-offset: -1px;
    text-decoration: none;
  }

  .mark {
    margin-right: 5px;
  }
}

.rows tbody tr,
.found a {
  &:hover {
    background: var(--backdrop);
  }

  &[aria-current] {
    background: var(--tealTint);
    box-shadow: inset 3px 0 var(--teal);
  }
}

.selection,
.undo {
  background: var(--tealTint);
  border-top: 1px solid var(--teal);
  padding: 4px 10px;

  [aria-label].quiet {
    margin-left: auto;
  }
}

.selection {
  padding-bottom: 8px;
}

/* On a phone a row is a small card. */
@media screen and (width < 720px) {
  .strip .tabs {
    flex-wrap: nowrap;
    overflow-x: auto;
  }

  .rows,
  .rows tbody {
    display: block;
    min-width: 0;
  }

  .rows thead {
    display: none;
  }

  .rows tbody tr {
    align-items: center;
    border-top: var(--rule);
    display: grid;
    gap: 2px 0;
    grid-template:
      'tick rank place place age'
      'tick reference category assignee county'
      'tick excerpt excerpt excerpt excerpt'
      / 40px 84px 92px minmax(0, 1fr) minmax(0, 76px);
    height: auto;
    padding: 8px 0;

    td {
      border: 0;
    }

    .tick {
      grid-area: tick;
      padding: 0;

      > * {
        padding: 16px 12px;
      }
    }

    .rank {
      grid-area: rank;
    }

    .place {
      font-weight: 600;
      grid-area: place;
    }

    .reference {
      grid-area: reference;

      &[colspan] {
        grid-column-end: category;
      }
    }

    .category {
      grid-area: category;
    }

    .excerpt {
      grid-area: excerpt;
    }

    .assignee {
      grid-area: assignee;
    }

    .county {
      grid-area: county;
      padding-right: 10px;
      text-align: right;
    }

    .age {
      grid-area: age;
    }
  }
}
