caption {
  padding: 18px 0 8px;
  text-align: left;
  break-after: avoid;
}
table {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
th,
td {
  padding: 10px 6px;
  font-weight: 600;
}
tbody tr > * {
  border-top: 1px solid var(--border);
}
thead th {
  white-space: nowrap;
}
tr > :last-child {
  padding-right: 14px;
}
small {
  display: block;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 400;
}
.date {
  width: 58px;
  padding-left: 10px;
  text-align: center;
}
time {
  font-size: 1.25rem;
  line-height: 1.15;
}
time small {
  font-size: 0.75rem;
  font-weight: 600;
  text-transform: uppercase;
}
.game {
  display: flex;
  align-items: center;
  gap: 10px;
  overflow-wrap: anywhere;
}
.price {
  text-align: right;
  white-space: nowrap;
}
/* The label overflows to the left, so that only the prices set the column's width. */
th.price {
  max-width: 0;
  direction: rtl;
}
.tickets {
  display: inline-block;
}
td.price {
  width: 1%;
  font-size: 1rem;
}

@media screen and (max-width: 339px) {
  .game .logo {
    display: none;
  }
}

@media screen and (min-width: 860px) {
  body {
    display: grid;
    grid-template-columns: 340px minmax(0, 620px);
    align-items: start;
    justify-content: center;
    column-gap: 40px;
    padding: 48px 24px 0;
  }
  .hero {
    position: sticky;
    top: 48px;
    padding: 28px;
    border-radius: 20px;
  }
  .identity {
    flex-direction: column;
    align-items: start;
    gap: 20px;
  }
  .identity p {
    margin-top: 6px;
    font-size: inherit;
  }
  .hero .logo {
    width: 72px;
    height: 72px;
    padding: 10px;
    font-size: 17px;
  }
  h1 {
    font-size: 1.75rem;
  }
  .message {
    margin-top: 20px;
    padding-top: 20px;
    border-top: 2px dashed rgb(255 255 255 / 35%);
  }
  main {
    padding: 0;
  }
  .summary h2 {
    font-size: 1.375rem;
  }
  th,
  td {
    padding-block: 12px;
  }
  .date {
    width: 76px;
  }
  tr > :last-child {
    padding-right: 20px;
  }
  footer {
    grid-column: 2;
  }
}
