.list {
  max-height: 55dvh;
  overflow: hidden auto;
}

.item {
  position: relative;
  display: flex;
  align-items: center;
  gap: 6px;
  height: 40px;
  margin-bottom: 4px;
  padding-inline: 8px;
  border: 1px solid var(--color-outline-variant);
  border-radius: var(--mantine-radius-md);
  background: var(--color-surface-bright);
  cursor: grab;
  user-select: none;

  /* A touch on the handle drags; a touch on the name scrolls the list. */
  & svg {
    height: 100%;
    color: var(--color-outline);
    touch-action: none;
  }

  &:focus-visible {
    outline: 2px solid var(--color-on-surface);
    outline-offset: -2px;
  }

  &[aria-pressed="true"] {
    z-index: 1;
    background: var(--color-surface-container-high);
    cursor: grabbing;
  }
}
