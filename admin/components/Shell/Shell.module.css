.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-inline: 16px 8px;
  background: var(--color-surface-container);
}

.navbar {
  padding: 12px;
  overflow-y: auto;
  background: var(--color-surface-container);

  /* An off-screen menu must not take keyboard focus. */
  @media (width < 48em) {
    &[data-open="false"] {
      visibility: hidden;
    }
  }
}

.item {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  min-height: 38px;
  margin-bottom: 2px;
  padding: 6px 10px;
  border-radius: var(--mantine-radius-md);
  color: var(--color-on-surface-variant);
  font-weight: 500;
  text-decoration: none;

  &:hover,
  &[aria-current] {
    background: var(--color-surface-container-high);
    color: var(--color-on-surface);
  }

  &[aria-current] {
    font-weight: 600;
  }

  @media (pointer: coarse) {
    min-height: 44px;
  }
}
