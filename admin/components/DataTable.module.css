.panel {
  position: relative;
  overflow-x: auto;
}

.table {
  & th {
    height: 40px;
    color: var(--color-on-surface-variant);
    font-size: var(--mantine-font-size-xs);
    font-weight: 500;
    white-space: nowrap;
  }

  & td {
    height: 52px;
    overflow-wrap: anywhere;
  }

  @media (width < 62em) {
    & [data-secondary] {
      display: none;
    }
  }

  @media (width < 36em) {
    & :is(th, td):not(:last-child) {
      padding-right: 0;
    }
  }
}

.footer {
  padding: 12px 16px;
  border-top: 1px solid var(--color-divider);
}
