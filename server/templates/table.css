.totals-title {
  margin: 16px 0 8px;
  font-family: inherit;
}
.totals {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.totals div {
  flex: 1 1 6.25rem;
  padding: 10px 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.totals dt {
  white-space: nowrap;
}
.totals dd {
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  text-align: left;
}

.scroller {
  max-height: calc(100dvh - 32px);
  margin-top: 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
  overflow: auto;
}
table {
  --date-width: 4.25rem;
  font-size: 0.8125rem;
}
th,
td {
  height: 40px;
  padding: 6px 7px;
  background: var(--background);
  white-space: nowrap;
}
tr > :last-child {
  padding-right: 14px;
}
tbody + tbody tr:first-child > * {
  border-top: 1px solid var(--border);
}
tbody tr:hover > * {
  background: var(--surface);
}

tr > :nth-child(1) {
  position: sticky;
  left: 0;
  width: var(--date-width);
  min-width: var(--date-width);
  padding: 6px 0 6px 12px;
}
tr > :nth-child(2) {
  position: sticky;
  left: var(--date-width);
  min-width: 6.25rem;
  border-right: 1px solid var(--border);
  white-space: normal;
  overflow-wrap: anywhere;
}
tr > :nth-child(3) {
  padding-left: 12px;
}
thead,
tfoot {
  position: sticky;
  z-index: 1;
}
thead {
  top: 0;
}
tfoot {
  bottom: 0;
  font-weight: 600;
}
thead th {
  border-bottom: 1px solid var(--border);
  background: var(--surface);
  letter-spacing: 0;
  white-space: normal;
}
tfoot tr > * {
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.amount {
  text-align: right;
}
dd.profit,
td.profit {
  color: var(--success);
  font-weight: 600;
}
.profit.loss {
  color: var(--error);
}
td.note {
  min-width: 16rem;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.footnote {
  margin-top: 8px;
}
[data-status='Listed'] {
  color: var(--info);
}
[data-status='Sold'] {
  color: var(--success);
}
[data-status='Given'] {
  color: var(--statusGiven);
}
[data-status='Unused'] {
  color: var(--warning);
}
[data-status='Going'],
[data-status='Attended'] {
  color: var(--statusAttended);
}

.scroll-hint {
  margin: 12px 0 -4px;
}

@media print, (min-width: 480px) {
  .scroll-hint {
    display: none;
  }
}

@media screen and (min-width: 860px) {
  body {
    max-width: 1560px;
    margin: auto;
    padding: 24px 24px 0;
  }
  .hero {
    padding: 28px;
    border-radius: 20px;
  }
  .identity {
    gap: 16px;
  }
  .identity p {
    font-size: inherit;
  }
  .hero .logo {
    width: 64px;
    height: 64px;
    padding: 9px;
    font-size: 16px;
  }
  h1 {
    font-size: 1.75rem;
  }
  main {
    padding: 20px 0 0;
  }
  .summary h2,
  .totals dd {
    font-size: 1.375rem;
  }
  .totals {
    gap: 12px;
  }
  .totals div {
    padding: 14px 16px;
  }
}

@page {
  size: landscape;
}
@media print {
  .totals-title,
  .totals {
    display: none;
  }
  .scroller {
    max-height: none;
    border: 0;
    border-radius: 0;
    overflow: visible;
  }
  table,
  thead th,
  .pill {
    font-size: 7pt;
  }
  th,
  td {
    height: auto;
    padding: 2px 4px;
    white-space: normal;
  }
  thead,
  tfoot,
  tr > :nth-child(n) {
    position: static;
    min-width: 0;
  }
  tr > :nth-child(1) {
    width: auto;
    padding-left: 4px;
    white-space: nowrap;
  }
  tr > :nth-child(2) {
    overflow-wrap: normal;
  }
  td.note {
    min-width: 6rem;
  }
  tfoot {
    display: table-row-group;
  }
  .pill {
    padding: 0;
    background: none;
  }
}
