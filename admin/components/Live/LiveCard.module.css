.card {
  display: grid;
  grid-template-columns: 18px minmax(0, 1fr);
  place-items: center;
  gap: 8px;
  height: 64px;
  padding-inline: 10px 12px;
  border: 1px solid var(--color-outline-variant);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface-bright);
  content-visibility: auto;

  &[data-activity="offline"],
  &[data-activity="unknown"] {
    border-style: dashed;
    background: none;
    color: var(--color-on-surface-variant);
  }

  &[data-activity="online"] .line:last-child {
    color: var(--color-on-surface-variant);
  }

  &[data-activity="talking"] {
    border-color: var(--color-talk);
    background: var(--color-talk);
    color: var(--color-on-talk);
  }

  &[data-activity="priority"] {
    border-color: var(--color-call);
    background: var(--color-call-container);
    color: var(--color-call);
  }
}

.text {
  width: 100%;
}

.line {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  height: 22px;
  font-size: var(--mantine-font-size-xs);
  white-space: nowrap;
}

.name,
.status {
  overflow: hidden;
  text-overflow: ellipsis;
}

.name {
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}
