.release-tools {
  align-items: center;
  position: sticky;
  top: 0;
}

/* The same element is on screen and on paper, so it is paper's color in both. */
.release {
  background: white;
  color: black;
  color-scheme: light;
  font-size: 10.5pt;
  overflow-wrap: anywhere;
  padding: clamp(16px, 5vw, 48px);

  .title {
    font-size: 18pt;
  }

  article {
    margin-top: 24pt;
  }

  h2 {
    font-size: 14pt;
  }

  h3 {
    border-bottom: 1pt solid black;
    font-size: 11pt;
    margin: 12pt 0 3pt;
  }

  h4 {
    font-size: inherit;
    margin-top: 6pt;
  }

  :is(h2, h3, h4) {
    break-after: avoid;
  }

  :is(p, td) {
    white-space: pre-wrap;
  }

  table {
    border-collapse: collapse;
    break-inside: avoid;
    width: 100%;
  }

  :is(td, th) {
    vertical-align: top;
  }

  th {
    color: #444444;
    font-weight: normal;
    padding-right: 12pt;
    text-align: left;
    width: 38%;
  }
}

@media print {
  @page {
    margin: 0.7in;
  }

  .page:has(.release),
  .release {
    padding: 0;
  }

  .release article + article {
    break-before: page;
  }
}
