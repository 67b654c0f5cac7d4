.card {
  display: flex;
  align-items: flex-start;
  gap: 10px;
  padding: 10px 12px;

  &:hover {
    background: var(--color-hover);
  }

  &[data-checked] {
    border-color: var(--color-on-surface);
    background: var(--color-hover);
  }
}
