/* The console's frame, tables and forms. */

.console {
  display: grid;
  grid-template-columns: 216px minmax(0, 1fr);
  min-height: 100vh;
}

.skip-link:not(:focus) {
  translate: 0 -200%;
}

.skip-link {
  position: fixed;
  z-index: 2;
  top: 8px;
  left: 8px;
}

.sidebar {
  border-right: 1px solid var(--border);
  background: var(--surface);
}

.sidebar-content {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  padding: 24px 12px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 0 8px;
  font-size: 1.375rem;
  font-weight: 800;
  line-height: 1.1;
}

.brand .caption {
  display: block;
  font-size: 0.75rem;
}

.sidebar nav {
  display: grid;
  gap: 4px;
}

.nav-link {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--text-secondary);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.nav-link:hover {
  background: var(--background);
}

.nav-link[aria-current] {
  background: var(--highlight);
  color: var(--text);
}

.sidebar form {
  margin-top: auto;
}

.sidebar form p {
  padding: 0 12px 4px;
}

.console > main {
  gap: 20px;
  max-width: 1320px;
  padding: 28px 32px 48px;
  outline: none;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 16px;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}

.filters .field {
  min-width: 160px;
}

.form-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 16px;
}

.table-card {
  position: relative;
  padding: 0;
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 12px 16px;
  text-align: left;
}

:is(th, td):first-child {
  padding-left: 20px;
}

thead th {
  color: var(--text-secondary);
  font-size: 0.75rem;
  letter-spacing: 0.04em;
  text-transform: uppercase;
  white-space: nowrap;
}

tbody tr {
  border-top: 1px solid var(--border);
}

tbody tr:is(:hover, :focus-within) {
  background: color-mix(in srgb, var(--highlight) 45%, transparent);
}

td a:not(.button, :hover) {
  text-decoration: none;
}

.nowrap {
  white-space: nowrap;
}

.pagination {
  display: flex;
  justify-content: end;
  gap: 8px;
}

@media (width < 860px) {
  .console {
    grid-template: auto 1fr / minmax(0, 1fr);
  }

  .sidebar-content {
    flex-flow: row wrap;
    justify-content: space-between;
    gap: 8px;
    height: auto;
    padding: 12px 8px 8px;
  }

  .sidebar nav {
    display: flex;
    gap: 0;
    order: 1;
    width: 100%;
  }

  .sidebar nav .nav-link {
    flex: auto;
    flex-direction: column;
    gap: 2px;
    width: auto;
    padding: 8px 4px;
    font-size: 0.8125rem;
  }

  .sidebar form p {
    display: none;
  }

  .filters .field {
    flex: 1;
    min-width: 130px;
  }

  .console > main {
    padding: 20px 16px;
  }
}
