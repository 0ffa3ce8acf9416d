.notice {
  display: flex;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-lg);
  border: 1px solid;
  border-radius: var(--radius-control);
  font: var(--font-small);
  overflow-wrap: anywhere;
}

.toast,
.idle-warning {
  position: fixed;
  left: 50%;
  translate: -50%;
  border-radius: var(--radius-control);
  box-shadow: var(--shadow-floating);
}

.toast {
  bottom: var(--space-xxl);
  padding: var(--space-md) var(--space-xl);
  background: var(--color-text);
  color: var(--color-card);
  pointer-events: none;
}

.idle-warning {
  top: var(--space-xxl);
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: var(--space-xs);
  margin: auto;
  padding: 64px var(--space-xxl);
  text-align: center;
}

.empty-state h2 {
  font: var(--font-subheading);
}

.empty-state .button {
  margin-top: var(--space-md);
}

.icon-well {
  --icon-size: 28px;
  margin-bottom: var(--space-sm);
  padding: var(--space-lg);
  border-radius: var(--radius-card);
}

.skeleton-row {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-lg) var(--space-xl);
  animation: pulse 0.9s ease-in-out infinite alternate;
}

.skeleton-row::before,
.skeleton-row::after {
  content: '';
  width: 40px;
  height: 40px;
  border-radius: var(--radius-pill);
  background: var(--color-track);
}

.skeleton-row::after {
  width: 45%;
  height: 16px;
}

.skeleton-row:nth-child(even)::after {
  width: 30%;
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
