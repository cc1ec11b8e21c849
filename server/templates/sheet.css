.hero {
  padding: 28px 20px 22px;
  background: linear-gradient(135deg, transparent, rgb(0 0 0 / 38%)) var(--team);
  color: white;
  overflow-wrap: anywhere;
}
.identity {
  display: flex;
  align-items: center;
  gap: 12px;
}
.identity p {
  margin-top: 2px;
  font-size: 0.8125rem;
}
.message {
  max-width: 45rem;
  margin-top: 14px;
  white-space: pre-wrap;
}

.logo {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--team);
  color: white;
  font-size: 10px;
  font-weight: 600;
  overflow: hidden;
}
img.logo {
  padding: 5px;
  background: radial-gradient(closest-side, white calc(100% - 1px), transparent);
  color: var(--team);
  object-fit: contain;
  clip-path: circle(50%);
}
/* An image has generated content only when it fails to load. */
img.logo::before {
  content: attr(alt);
  position: absolute;
  inset: -0.5px;
  display: grid;
  place-items: center;
  border-radius: 50%;
  background: var(--team);
  color: white;
}
.hero .logo {
  width: 48px;
  height: 48px;
  font-size: 12px;
}
.hero .logo,
.hero .logo::before {
  background: white;
  color: var(--team);
}

main {
  min-width: 0;
  padding: 16px 16px 0;
}
.summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.summary h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}
.summary p,
.footnote {
  color: var(--muted);
  font-size: 0.8125rem;
}
.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
.button:hover,
.button:active {
  background: var(--border);
}
.button svg {
  width: 18px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.6;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.app-link {
  margin-top: 24px;
  text-align: center;
}

table {
  width: 100%;
  border-spacing: 0;
  font-variant-numeric: tabular-nums;
}
th {
  font-weight: 600;
  text-align: left;
}
thead th,
caption,
.totals-title,
dt {
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.03em;
  text-transform: uppercase;
}
tr {
  break-inside: avoid;
}

.pill {
  display: inline-block;
  padding: 3px 8px;
  border-radius: 7px;
  background: color-mix(in srgb, currentcolor 12%, transparent);
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 600;
}
.disruption {
  padding: 1px 6px;
  color: var(--error);
}

@page {
  margin: 12mm;
}
@media print {
  .button,
  .app-link {
    display: none;
  }
  .hero {
    padding: 0 0 10px;
    border-bottom: 3px solid var(--team);
    background: none;
    color: inherit;
  }
  main {
    padding: 10px 0 0;
  }
  footer {
    padding-bottom: 0;
  }
  .logo {
    print-color-adjust: exact;
  }
}
