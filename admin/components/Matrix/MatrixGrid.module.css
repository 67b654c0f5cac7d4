.grid {
  --header-height: 68px;
  --header-width: clamp(136px, 17vw, 240px);
  --content-width: calc(
    var(--header-width) + var(--column-count) * var(--column-width)
  );

  flex: 0 1 auto;
  min-height: 0;
  overflow: auto;
  overscroll-behavior-x: contain;
  scroll-padding: var(--header-height) 0 0 var(--header-width);
  border: 1px solid var(--color-outline-variant);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface-bright);
  isolation: isolate;

  & :focus-visible {
    outline: 2px solid var(--color-on-surface);
    outline-offset: -2px;
  }
}

.headerRow,
.body {
  width: var(--content-width);
  min-width: 100%;
}

.headerRow {
  position: sticky;
  top: 0;
  z-index: 2;
  height: var(--header-height);
  border-bottom: 1px solid var(--color-outline-variant);
  background: var(--color-surface-bright);
}

.body {
  position: relative;
}

.row {
  position: absolute;
  width: 100%;
  height: var(--row-height);
  border-bottom: 1px solid var(--color-divider);
  background: var(--color-surface-bright);

  &:hover {
    background: var(--color-hover);
  }
}

.corner,
.memberHeader {
  position: sticky;
  left: 0;
  z-index: 1;
  width: var(--header-width);
  height: 100%;
  border-right: 1px solid var(--color-outline-variant);
  background: inherit;
}

.corner {
  align-content: center;
  padding-inline: 16px;
  color: var(--color-on-surface-variant);
}

.cell,
.lineHeader {
  position: absolute;
  top: 0;
  width: var(--column-width);
  height: 100%;
  margin-left: var(--header-width);
  border-right: 1px solid var(--color-divider);
}

.cell {
  display: flex;
  justify-content: flex-end;
  padding-inline: 10px;

  & button {
    padding: 0 3px;
    border: 0;
    background: none;
    cursor: pointer;
  }
}
