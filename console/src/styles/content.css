.badge {
  padding: 2px 8px;
  border-radius: var(--radius-badge);
  font-size: var(--font-meta);
  font-weight: 700;
  white-space: nowrap;
}

.notice {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 16px;
  border-radius: var(--radius-control);
}

.toast {
  position: fixed;
  bottom: 24px;
  left: 50%;
  translate: -50%;
  font-weight: 700;
  pointer-events: none;

  .notice {
    border: 1px solid;
    box-shadow: var(--shadow);
  }
}

.loading-state,
.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 48px 20px;
  color: var(--text-secondary);
  text-align: center;
}

.empty-state {
  border: 1px dashed var(--border-strong);
  border-radius: var(--radius-card);
}

.loading-state::before {
  content: '';
  width: 24px;
  height: 24px;
  border: 3px solid var(--brand-soft);
  border-top-color: var(--brand);
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 32px;

  dt {
    color: var(--text-secondary);
    font-size: var(--font-meta);
  }
  dd {
    font-weight: 600;
  }
}

/* Its height is fixed, so that Approve and Reject do not move when the photo arrives. */
.photo-frame {
  height: 320px;
}

.photo {
  display: block;
  width: 100%;
  height: 100%;
  padding: 0;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  background: var(--muted);
  cursor: zoom-in;

  img {
    display: block;
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
}

.table-frame {
  overflow: auto;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  background: var(--card);

  table {
    width: 100%;
    border-collapse: collapse;
    overflow-wrap: normal;
  }
  th,
  td {
    padding: 10px 14px;
    text-align: left;
  }
  th {
    position: sticky;
    top: 0;
    background: var(--muted);
    color: var(--text-secondary);
    font-size: var(--font-meta);
    white-space: nowrap;
  }
  td {
    border-top: 1px solid var(--border);
    word-break: keep-all;
  }
  .user-text {
    min-width: 10em;
    overflow-wrap: anywhere;
    word-break: normal;
  }
  .card & {
    max-height: 360px;
  }
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(180px, 1fr));
  gap: 12px;

  .photo-frame {
    height: 140px;
  }
}

.money-card {
  padding: 16px;
  border-radius: var(--radius-control);
  background: var(--brand);
  color: var(--on-brand);

  figcaption {
    margin-bottom: 8px;
    font-weight: 700;
  }
  dt {
    color: inherit;
  }
  dd {
    font-size: var(--font-price);
    font-weight: 800;
  }
}

.timeline {
  list-style: none;

  li {
    position: relative;
    margin-left: 5px;
    padding: 0 0 14px 18px;
    border-left: 2px solid var(--border);
  }
  li:last-child {
    padding-bottom: 0;
    border-color: transparent;
  }
  li::before {
    content: '';
    position: absolute;
    top: 0;
    left: -7px;
    width: 12px;
    height: 12px;
    border-radius: 50%;
    background: var(--brand);
  }
  strong {
    display: block;
    margin-bottom: 4px;
    line-height: 1;
  }
}

.message-list,
.message-history {
  display: flex;
  flex-direction: column;
  gap: 8px;
  max-height: 420px;
  overflow-y: auto;
}

/* A reversed column starts scrolled to the newest message, with "Load more" above the oldest. */
.message-history {
  flex-direction: column-reverse;
}

.message {
  display: flex;
  flex-direction: column;
  align-items: flex-start;

  .user-text {
    max-width: 85%;
    padding: 8px 12px;
    border-radius: var(--radius-control);
    background: var(--muted);
  }
}

.message-end {
  align-items: flex-end;

  .user-text {
    background: var(--brand);
    color: var(--on-brand);
  }
}
