.figures {
  display: grid;
  gap: 12px;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));

  .card {
    padding: 10px 16px;
  }

  dd {
    font-size: 26px;
    font-weight: 700;
  }
}

rect.closed {
  fill: var(--teal);
}

rect.open {
  fill: var(--tealTint);
  stroke: var(--teal);
}

.legend::before {
  background: var(--tealTint);
  border: 1px solid var(--teal);
  content: '';
  display: inline-block;
  height: 9px;
  margin-right: 5px;
  width: 9px;
}

.legend.closed::before {
  background: var(--teal);
}

.months {
  width: 100%;

  text {
    fill: var(--ink);
    font-size: 11px;
    text-anchor: middle;
  }

  line {
    stroke: var(--outline);
  }
}

.bars {
  font-variant-numeric: tabular-nums;

  :is(td, th) {
    padding-block: 4px;
  }

  tr > :first-child {
    width: 35%;
  }

  tr > :nth-child(n + 3) {
    text-align: right;
    width: 1px;
  }

  svg {
    flex: 1;
    height: 12px;
    overflow: visible;
    width: 40px;
  }

  .line span {
    min-width: 3em;
    text-align: right;
  }
}

.totals {
  tr > :last-child {
    text-align: right;
  }

  small {
    display: block;
  }
}
