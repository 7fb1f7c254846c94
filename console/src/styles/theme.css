:root {
  --brand: #4e46e5;
  --brand-pressed: #423bc0;
  --brand-soft: #edecfc;
  --on-brand: #ffffff;
  --canvas: #f8fafc;
  --card: #ffffff;
  --muted: #f1f5f9;
  --border: #e2e8f0;
  --border-strong: #8794a8;
  --text: #0f172a;
  --text-secondary: #475569;
  --danger: #b91c1c;
  --danger-fill: #fef2f2;
  --scrim: rgb(15 23 42 / 50%);
  --shadow: 0 2px 8px rgb(15 23 42 / 5%);

  --font-meta: 0.8125rem;
  --font-body: 0.9375rem;
  --font-input: 1rem;
  --font-section: 1.125rem;
  --font-price: 1.5rem;

  --radius-badge: 6px;
  --radius-control: 12px;
  --radius-card: 20px;
  --control-height: 44px;
}

.tone-success {
  color: #15803d;
  background: #dcfce7;
}
.tone-warning {
  color: #b45309;
  background: #fef3e2;
}
.tone-danger {
  color: var(--danger);
  background: var(--danger-fill);
}
.tone-info {
  color: #1d4ed8;
  background: #eff6ff;
}
.tone-progress {
  color: #3730a3;
  background: #e0e7ff;
}
.tone-neutral {
  color: var(--text-secondary);
  background: var(--muted);
}
