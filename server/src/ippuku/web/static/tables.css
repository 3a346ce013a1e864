/* The console's tables. */

.table-card {
  position: relative;
  padding: 0;
  overflow-x: auto;
}

.table-heading {
  margin-bottom: -12px;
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
  min-width: 160px;
  padding-left: 20px;
  overflow-wrap: anywhere;
}

thead th {
  color: var(--text-secondary);
  font-size: 0.75rem;
  letter-spacing: 0.04em;
  text-transform: uppercase;
  white-space: nowrap;
}

tbody tr {
  position: relative;
  border-top: 1px solid var(--border);
}

tbody tr:is(:hover, :focus-within) {
  background: color-mix(in srgb, var(--highlight) 45%, transparent);
}

td a:not(:hover),
.row-link {
  text-decoration: none;
}

.row-link {
  color: inherit;
}

/* The whole row follows the link. */
.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}

.note-cell {
  width: 36%;
  overflow-wrap: anywhere;
}

.pagination {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 8px;
}

/* A row becomes a title, a chip and labelled lines, because scrolling would hide its last columns. */
@media (width < 720px) {
  table,
  tbody {
    display: block;
  }

  thead {
    display: none;
  }

  tbody tr {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: center;
    gap: 6px 12px;
    padding: 16px;
  }

  tbody tr:first-child {
    border-top: 0;
  }

  tbody tr > td {
    display: grid;
    grid-column: 1 / -1;
    padding: 0;
    overflow-wrap: anywhere;
  }

  td > .button {
    margin-top: 6px;
  }

  .note-cell {
    width: auto;
  }

  tbody tr > td:empty {
    display: none;
  }

  tbody tr > td:first-child {
    display: block;
    grid-column: 1;
    min-width: 0;
    padding: 0;
    white-space: normal;
  }

  tbody tr > .chip-cell {
    grid-area: 1 / 2;
    justify-items: end;
    gap: 4px;
  }

  tbody tr > td[data-label] {
    grid-template-columns: auto minmax(0, 1fr);
    align-items: center;
    justify-items: end;
    gap: 16px;
    color: var(--text);
    font-size: 0.875rem;
    text-align: right;
  }

  td[data-label]::before {
    color: var(--text-secondary);
    content: attr(data-label);
  }
}
