.button {
  display: grid;
  align-content: center;
  align-items: center;
  width: 100%;
  height: 100%;
  border: 0;
  background: none;
  color: var(--color-on-surface-variant);
  line-height: 1.25;
  cursor: pointer;

  &:hover,
  &[aria-expanded="true"] {
    background: var(--color-divider);
  }

  & svg {
    grid-area: icon;
  }

  &[data-axis="row"] {
    grid-template: "name icon" "caption icon" / minmax(0, 1fr) auto;
    padding: 0 8px 0 16px;
    text-align: left;
  }

  &[data-axis="column"] {
    grid-template: "name name name name" ". caption icon ." / 1fr auto auto 1fr;
    padding: 0 6px;

    & .name {
      display: -webkit-box;
      -webkit-box-orient: vertical;
      -webkit-line-clamp: 2;
      white-space: normal;
    }
  }
}

.name,
.caption {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.name {
  grid-area: name;
  color: var(--color-on-surface);
  font-weight: 600;
}

.caption {
  grid-area: caption;
  font-size: 0.75rem;
}
