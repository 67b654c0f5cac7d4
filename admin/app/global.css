body {
  background: var(--color-surface);
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: break-word;
}

/* Mantine's default border has too little contrast for an unchecked control. */
.mantine-Checkbox-input:not(:checked, :disabled),
.mantine-RadioIndicator-indicator:not([data-checked]) {
  border-color: var(--color-outline);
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
