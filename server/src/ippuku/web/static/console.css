/* The console's frame, page headers and forms. */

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

.back-link {
  display: inline-flex;
  align-items: center;
  gap: 2px;
  min-height: 44px;
  margin: -16px 0 -4px -4px;
  font-size: 0.875rem;
  text-decoration: none;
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

.form-card {
  max-width: 760px;
}

.card.page-header {
  align-items: center;
}

.form-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 260px), 1fr));
  gap: 16px 20px;
}

@media (width < 860px) {
  .console {
    grid-template: auto 1fr / minmax(0, 1fr);
  }

  .sidebar {
    border-width: 0;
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
    flex: 100 1 0;
    min-width: 130px;
  }

  /* The button fills a line of its own, and takes little from the fields of a shared one. */
  .filters .button {
    flex-grow: 1;
  }

  .page-header .button {
    padding-inline: 16px;
  }

  .console > main {
    padding: 20px 16px;
  }
}
