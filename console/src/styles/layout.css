.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.stack-tight {
  gap: 8px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.row-spread {
  justify-content: space-between;
}

.row-centered {
  justify-content: center;
}

.row-end {
  justify-content: flex-end;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(400px, 100%), 1fr));
  align-items: start;
  gap: 16px;
}

.columns-equal {
  align-items: stretch;
}

.field-pair {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 8px 16px;
}

.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
  box-shadow: var(--shadow);
  color: inherit;
}

.sign-in {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 16px;
  min-height: 100dvh;

  .card {
    width: min(420px, 100vw - 32px);
  }
  header {
    text-align: center;
  }
  img {
    border-radius: 25%;
  }
  .row .button {
    flex: auto;
  }
  .row .button-primary {
    flex-basis: 100%;
  }
}

.staff-layout {
  display: grid;
  grid-template-columns: 240px minmax(0, 1fr);

  main {
    max-width: 1240px;
    padding: 20px 24px 80px;
  }
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 16px;
  height: 100dvh;
  padding: 20px 16px;
  overflow-y: auto;
  border-right: 1px solid var(--border);
  background: var(--card);

  nav {
    display: flex;
    flex: 1;
    flex-direction: column;
  }
  a {
    padding: 11px 12px;
    border-radius: var(--radius-control);
    color: var(--text-secondary);
    text-decoration: none;
  }
  a:hover {
    background: var(--muted);
  }
  a[aria-current] {
    background: var(--brand-soft);
    color: var(--brand);
  }
}

.sidebar-footer {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.wordmark {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--brand);
  font-size: var(--font-input);
  font-weight: 800;

  img {
    border-radius: 25%;
  }
}

.master-detail {
  display: grid;
  grid-template-columns: 320px minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}

.master-list {
  max-height: calc(100dvh - 120px);
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);

  > * {
    padding: 12px 16px;
  }
  > * + * {
    border-top: 1px solid var(--border);
  }
  a {
    display: flex;
    flex-direction: column;
    gap: 2px;
    color: inherit;
    text-decoration: none;
    outline-offset: -2px;
  }
  a:hover {
    background: var(--muted);
  }
  a[aria-current] {
    background: var(--brand-soft);
  }
}

@media (width < 960px) {
  .staff-layout,
  .master-detail {
    grid-template-columns: minmax(0, 1fr);
  }

  .sidebar {
    position: static;
    height: auto;
    border-right: 0;
    border-bottom: 1px solid var(--border);

    nav,
    .sidebar-footer {
      flex-flow: row wrap;
    }
  }

  .master-list {
    max-height: 40dvh;
  }
}
