.page {
  padding: clamp(16px, 2.5vw, 32px);

  &[data-layout="column"] {
    max-width: 1200px;
    margin-inline: auto;
  }

  &[data-layout="viewport"] {
    height: calc(100dvh - var(--app-shell-header-offset, 0px));
    min-height: 560px;
    padding-bottom: 16px;
  }
}

.heading {
  flex: 1 1 280px;
  min-width: 0;
}
