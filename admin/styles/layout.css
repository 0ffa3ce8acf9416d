.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
}

.lines {
  display: flex;
  flex-direction: column;
  min-width: 0;
}

.spread,
.page-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-md);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: var(--space-md);
}

.card {
  border: var(--hairline);
  border-radius: var(--radius-card);
  background: var(--color-card);
  box-shadow: var(--shadow-card);
}

.splash {
  position: fixed;
  inset: 0;
  color: var(--color-action);
}

.console {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: var(--space-xxl);
  height: 100vh;
  padding: var(--space-xxxl) var(--space-lg) var(--space-xl);
  border-right: var(--hairline);
  background: var(--color-card);
  overflow-y: auto;
}

.sidebar nav {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-xs);
}

.sidebar a {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--control-height);
  padding: 0 var(--space-md);
  border-radius: var(--radius-control);
  color: var(--color-textSecondary);
  font: var(--font-bodyStrong);
  text-decoration: none;
  white-space: nowrap;
}

.sidebar a:hover {
  background: var(--color-sunken);
}

.sidebar a[aria-current='page'] {
  background: var(--color-tint);
  color: var(--color-action);
}

.sidebar-account {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
}

.sidebar-account .lines > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.brand {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding-inline: var(--space-sm);
}

.brand img {
  width: 44px;
}

.brand strong {
  display: block;
  color: var(--color-action);
  font: var(--font-heading);
}

.page {
  display: flex;
  flex-direction: column;
  gap: var(--space-xl);
  width: 100%;
  max-width: 1280px;
  margin-inline: auto;
  padding: var(--space-xxxl);
}

.page-header {
  flex-wrap: wrap;
}

.page-header .search-box {
  width: 300px;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-md);
}

.toolbar .input {
  width: 200px;
  background-color: var(--color-card);
}

.table-card {
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: var(--space-md) 0 var(--space-md) var(--space-xl);
  text-align: left;
}

th {
  color: var(--color-textSecondary);
  font: var(--font-label);
}

td {
  height: 68px;
  max-width: 420px;
  border-top: var(--hairline);
}

th:last-child,
td:last-child {
  padding-right: var(--space-xl);
  text-align: right;
}

td.row-actions {
  padding-right: var(--space-sm);
  white-space: nowrap;
}

.row-actions .button {
  font: var(--font-smallStrong);
}

.person-cell {
  width: 34%;
}

.list-footer {
  display: grid;
  justify-items: center;
  gap: var(--space-md);
  padding: var(--space-lg);
  border-top: var(--hairline);
}

.list-footer:empty {
  display: none;
}

dialog {
  width: 600px;
  padding: var(--space-xxxl);
  border: 0;
  border-radius: var(--radius-hero);
  box-shadow: var(--shadow-floating);
  color: inherit;
}

dialog::backdrop {
  background: var(--color-scrim);
}

@media (width < 960px) {
  .console {
    display: block;
  }

  .sidebar {
    position: static;
    justify-content: space-between;
    gap: var(--space-md);
    height: auto;
    padding: var(--space-lg);
  }

  .sidebar,
  .sidebar nav,
  .sidebar-account {
    flex-flow: row wrap;
    align-items: center;
  }

  .sidebar nav {
    flex-basis: 100%;
    order: 1;
  }

  .page {
    padding: var(--space-lg);
  }
}
