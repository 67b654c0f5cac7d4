.badge {
  display: inline-block;
  flex: none;
  padding: 2px 7px;
  border: 1px solid transparent;
  border-radius: var(--mantine-radius-sm);
  color: var(--color-on-tally);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.02em;
  text-transform: uppercase;
  white-space: nowrap;

  &[data-tally="program"] {
    background: var(--color-program);
  }

  &[data-tally="preview"] {
    background: var(--color-preview);
  }

  &[data-tally="off"] {
    border-color: var(--color-outline-variant);
    color: var(--color-on-surface-variant);
  }

  &[data-tally="unknown"] {
    border: 1px dashed var(--color-outline);
    background: var(--color-surface);
    color: var(--color-on-surface-variant);
    font-weight: 500;
    letter-spacing: 0;
    text-transform: none;
  }
}
