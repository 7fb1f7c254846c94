* {
  box-sizing: border-box;
}

body,
h1,
h2,
p,
dl,
dd,
ol,
figure,
hr {
  margin: 0;
  padding: 0;
}

body {
  background: var(--canvas);
  color: var(--text);
  font:
    var(--font-body) / 1.5 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

h1 {
  font-size: var(--font-price);
  font-weight: 800;
}

h2 {
  font-size: var(--font-section);
  font-weight: 800;
}

a {
  color: var(--brand);
  font-weight: 600;
  text-underline-offset: 3px;
}

hr {
  border: 0;
  border-top: 1px solid var(--border);
}

time {
  white-space: nowrap;
}

button,
input,
textarea {
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 1px;
}

.meta {
  color: var(--text-secondary);
  font-size: var(--font-meta);
  font-weight: 400;
}

.user-text {
  white-space: pre-wrap;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
