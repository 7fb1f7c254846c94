.desk {
  --phone-width: 390px;
  --phone-height: 844px;
  --phone-scale: 1;
  display: grid;
  grid-template-rows: 56px minmax(0, 1fr);
  min-width: 1240px;
  height: 100vh;
  min-height: 600px;
}

@media (width < 1560px) or (height < 860px) {
  .desk {
    --phone-scale: 0.875;
  }
}

@media (width < 1420px) or (height < 740px) {
  .desk {
    --phone-scale: 0.75;
  }
}

header {
  padding: 0 16px;
  border-bottom: 1px solid var(--border);
  background: white;
}

h1 span {
  margin-left: 4px;
  color: var(--text-secondary);
  font-size: 14px;
  font-weight: 600;
}

main {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 400px) auto auto minmax(0, 400px);
  justify-content: center;
  gap: 14px;
  padding: 12px 16px;
}

.column,
.phone {
  display: flex;
  flex-direction: column;
  gap: 10px;
}

.phone {
  gap: 6px;
  text-align: center;
}

.phone-screen {
  position: relative;
  flex: 1;
  box-sizing: content-box;
  overflow: hidden;
  width: calc(var(--phone-width) * var(--phone-scale));
  max-height: calc(var(--phone-height) * var(--phone-scale));
  border: 6px solid var(--text);
  border-radius: 26px;
  background: white;
}

.phone-screen iframe {
  position: absolute;
  inset: 0;
  width: var(--phone-width);
  height: calc(100% / var(--phone-scale));
  border: 0;
  transform: scale(var(--phone-scale));
  transform-origin: top left;
}

.fills-column {
  flex: 1;
  min-height: 140px;
}

.row {
  display: flex;
  align-items: center;
  gap: 6px;
}

.grow {
  flex: 1;
  min-width: 0;
}

button.grow {
  padding-inline: 0;
}

ul {
  overflow-y: auto;
  list-style: none;
}

li {
  padding: 6px 0;
  border-top: 1px solid var(--border);
  overflow-wrap: anywhere;
}

dl {
  display: grid;
  gap: 3px;
}

time {
  color: var(--brand);
  font-size: 14px;
  font-weight: 800;
}

.secondary {
  color: var(--text-secondary);
  font-size: 12px;
}

.timestamp {
  white-space: nowrap;
}

.message {
  white-space: pre-wrap;
}

.role {
  color: var(--brand);
  font-weight: 700;
  text-transform: capitalize;
}

.role.driver {
  color: var(--success);
}

.role.staff {
  color: var(--warning);
}

button.value {
  padding: 1px 6px;
  border-radius: 6px;
  background: var(--muted);
  color: var(--text);
  font-family: ui-monospace, monospace;
  font-weight: 500;
  cursor: copy;
}

button.value[data-copied='true'] {
  background: var(--success-soft);
  color: var(--success);
}
