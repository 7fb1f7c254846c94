.button {
  flex: none;
  min-height: var(--control-height);
  padding: 0 18px;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  background: var(--card);
  color: var(--text);
  font-weight: 700;

  &:hover {
    background: var(--muted);
  }
  &:disabled,
  &[aria-busy='true'] {
    cursor: progress;
    opacity: 0.7;
  }
}

.button-primary {
  border-color: transparent;
  background: var(--brand);
  color: var(--on-brand);

  &:hover {
    background: var(--brand-pressed);
  }
}

.button-danger {
  border-color: currentColor;
  color: var(--danger);

  &:hover {
    background: var(--danger-fill);
  }
}

.segmented {
  display: flex;
  padding: 3px;
  border-radius: var(--radius-control);
  background: var(--muted);

  button {
    flex: 1;
    min-height: 38px;
    padding: 0 16px;
    border: 0;
    border-radius: calc(var(--radius-control) - 3px);
    background: none;
    color: var(--text-secondary);
    white-space: nowrap;
  }
  button[aria-pressed='true'] {
    background: var(--card);
    color: var(--brand);
    font-weight: 700;
  }
}

.field {
  display: flex;
  flex: auto;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;

  > label[for],
  legend {
    padding: 0;
    font-weight: 700;
  }
  legend {
    margin-bottom: 4px;
  }
  > input,
  textarea {
    width: 100%;
    min-height: var(--control-height);
    padding: 9px 12px;
    border: 1px solid var(--border-strong);
    border-radius: var(--radius-control);
    background: var(--card);
    font-size: var(--font-input);
  }
  textarea {
    resize: vertical;
  }
  [aria-invalid='true'] {
    border-color: var(--danger);
  }
  /* Reserves the message's line, so that a button does not move between mouse down and up. */
  > p {
    min-height: 1lh;
  }
}

.field-issue {
  color: var(--danger);
  font-size: var(--font-meta);
}

.radio {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  cursor: pointer;

  input {
    flex: none;
    margin: 0;
    accent-color: var(--brand);
  }
  &:has(:checked) {
    border-color: var(--brand);
    background: var(--brand-soft);
  }
}

dialog {
  width: 520px;

  &::backdrop {
    background: var(--scrim);
  }
  &:has(img) {
    width: 1200px;
  }
  img {
    height: calc(100dvh - 200px);
    object-fit: contain;
  }
}
