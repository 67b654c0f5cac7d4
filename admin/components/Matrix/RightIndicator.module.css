.indicator {
  display: grid;
  place-items: center;
  width: 38px;
  height: 30px;
  border: 1px solid transparent;
  border-radius: 8px;

  &[data-on="true"][data-right="talk"] {
    background: var(--color-talk);
    color: var(--color-on-talk);
  }

  &[data-on="true"][data-right="listen"] {
    background: var(--color-listen-container);
    color: var(--color-listen);
  }

  /* An unassigned key is empty, and shows its icon only in the row being edited. */
  &[data-on="false"] {
    border-color: var(--color-outline-variant);
    color: var(--color-outline);

    [role="row"]:not(:hover, :focus-within) & svg {
      visibility: hidden;
    }
  }

  button:hover > & {
    border-color: var(--color-on-surface);
  }

  button:active > & {
    opacity: 0.6;
  }
}
