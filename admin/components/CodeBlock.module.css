.code {
  display: block;
  padding: 12px;
  border: 1px solid var(--color-divider);
  border-radius: var(--mantine-radius-md);
  background: var(--color-surface);
  font-family: var(--mantine-font-family-monospace);
  font-size: var(--mantine-font-size-xs);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  user-select: all;
}
