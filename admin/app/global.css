body {
  background: var(--color-surface);
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: break-word;
}

.tabular-figures {
  font-variant-numeric: tabular-nums;
}

@media screen {
  .printable-page {
    max-width: 220mm;
    margin-inline: auto;
    padding: 32px 16px;
  }
}

@page {
  margin: 10mm;
}

@media print {
  :root,
  body {
    background: white;
    color-scheme: light !important;
  }

  .screen-only {
    display: none !important;
  }
}
