.notice {
  flex: none;
  padding: 12px 16px;

  &[data-severity="error"] {
    border-color: var(--color-error);
    background: color-mix(
      in srgb,
      var(--color-error) 6%,
      var(--color-surface-bright)
    );
    color: var(--color-error);
  }
}

.body {
  gap: 2px;
}
