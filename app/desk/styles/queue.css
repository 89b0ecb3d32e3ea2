.strip {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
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

.filters {
  align-items: end;
  display: grid;
  gap: 6px;
  grid-template-columns: repeat(auto-fill, minmax(135px, 1fr));
  padding: 2px 10px 10px;

  .wide {
    grid-column: 1 / -1;
    justify-self: start;
  }
}

.rows {
  min-width: 720px;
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

  tr > :nth-child(1) {
    padding-left: 11px;
    text-overflow: clip;
    width: 30px;

    * {
      display: block;
    }
  }

  tr > :nth-child(2) {
    width: 72px;
  }

  tr > :nth-child(3) {
    width: 72px;
  }

  tr > :nth-child(4) {
    width: 92px;
  }

  tr > :nth-child(5) {
    width: 19%;
  }

  tr > :nth-child(7) {
    width: 9%;
  }

  tr > :nth-child(8) {
    padding-right: 10px;
    text-align: right;
    width: 48px;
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

.selection {
  align-items: center;
  background: var(--tealTint);
  border-top: 1px solid var(--teal);
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 8px 10px;

  strong {
    flex: 1;
    white-space: nowrap;
  }
}
