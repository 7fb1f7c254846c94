:root {
  --brand: #4e46e5;
  --brand-soft: #edecfc;
  --accent: #a3e635;
  --canvas: #f8fafc;
  --muted: #f1f5f9;
  --border: #e2e8f0;
  --text: #0f172a;
  --text-secondary: #64748b;
  --success: #15803d;
  --success-soft: #dcfce7;
  --warning: #b45309;
  --danger: #b91c1c;
  --danger-soft: #fef2f2;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  scrollbar-width: thin;
}

body {
  background: var(--canvas);
  color: var(--text);
  font:
    13px/1.45 -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}

h1 {
  color: var(--brand);
  font-size: 20px;
  font-weight: 800;
}

h2 {
  font-size: 14px;
  font-weight: 800;
}

a {
  color: var(--brand);
}

button,
select,
.button {
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: var(--brand-soft);
  color: var(--brand);
  font: inherit;
  font-size: 12px;
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

button:hover,
.button:hover {
  filter: brightness(0.95);
}

button:disabled {
  opacity: 0.5;
  cursor: progress;
}

button.primary,
button[aria-pressed='true'] {
  background: var(--brand);
  color: white;
}

button.danger,
[role='alert'] {
  background: var(--danger-soft);
  color: var(--danger);
}

[role='alert'] {
  padding: 6px 10px;
  border-radius: 8px;
  overflow-wrap: anywhere;
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px 14px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: white;
  box-shadow: 0 2px 8px rgb(15 23 42 / 5%);
}
