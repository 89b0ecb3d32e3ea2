.print-sheet {
  display: none;
}

@media print {
  @page {
    margin: 0.7in;
  }

  html:has(.print-sheet),
  body:has(.print-sheet) {
    background: white;
    color-scheme: light;
    height: auto;
    overflow: visible;
  }

  body:has(.print-sheet) > :not(.print-sheet) {
    display: none !important;
  }

  .print-sheet {
    color: black;
    display: block;
    font-size: 10pt;
    line-height: 1.3;
    overflow-wrap: anywhere;

    h1 {
      font-size: 18pt;
      margin: 0 0 4pt;
    }

    h2 {
      border-bottom: 1pt solid black;
      break-after: avoid;
      font-size: 11pt;
      margin: 12pt 0 3pt;
    }

    p {
      margin: 0 0 3pt;
      white-space: pre-wrap;
    }

    table {
      border-collapse: collapse;
      break-inside: avoid;
      width: 100%;
    }

    th {
      color: #444444;
      font-weight: normal;
      padding: 1pt 12pt 1pt 0;
      text-align: left;
      width: 38%;
    }

    td,
    th {
      vertical-align: top;
    }
  }
}
