.card {
  position: relative;
  display: flex;
  flex-direction: column;

  &:hover {
    border-color: var(--color-outline);
  }
}

.link {
  color: inherit;
  text-decoration: none;

  /* Extends the link over the whole card. */
  &::after {
    content: "";
    position: absolute;
    inset: 0;
  }
}

.menu {
  position: absolute;
  top: 14px;
  right: 10px;
}
