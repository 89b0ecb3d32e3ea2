/* The app's printSheet.css shows a .print-sheet in place of the page. */

@page letter {
  margin: 0.6in 1in;
  size: letter;
}

@media print {
  html,
  body,
  #root,
  #root > *,
  .desk,
  .desk main,
  .page {
    background: none;
    display: block;
    height: auto;
    overflow: visible;
  }

  .bar,
  .release-tools,
  .undo,
  .visually-hidden,
  .button:not(.chip),
  #announcements {
    display: none;
  }

  .desk ~ * {
    display: none !important;
  }

  .card {
    break-inside: avoid;
    margin-bottom: 8px;
    print-color-adjust: exact;
  }

  .printed-event {
    display: block;
    margin-bottom: 6pt;

    :is(b, q) {
      break-after: avoid;
      display: block;
      quotes: none;
    }

    q {
      border-left: 1.5pt solid #888888;
      break-after: auto;
      padding-left: 6pt;
    }
  }

  .print-sheet .letter {
    break-before: page;
    font-size: 11pt;
    page: letter;

    /* The top third shows through a No. 10 window, so it has only the address. */
    header {
      height: 3.25in;
      position: relative;
    }

    address {
      font-style: normal;
      line-height: 1.15;
      position: absolute;
      top: 1.8in;
      white-space: pre-line;
      width: 3.5in;
    }

    p {
      margin-bottom: 6pt;
    }

    .set-off {
      font-weight: bold;
      margin-left: 0.4in;
    }
  }
}

.printed-photos {
  display: block;

  img {
    margin: 4pt 6pt 0 0;
    max-height: 3in;
    max-width: 48%;
  }
}
