@font-face {
  font-family: Inter;
  font-display: swap;
  src: url('/fonts/inter-regular.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('/fonts/inter-semibold.woff2');
}
@font-face {
  font-family: Heading;
  font-weight: 800;
  font-display: swap;
  src: url('/fonts/heading.woff2');
}

/* The tokens of theme.config.js. */
:root {
  --primary: #16304f;
  --background: #ffffff;
  --surface: #f7f5f1;
  --border: #e7e1d7;
  --foreground: #17191c;
  --muted: #69635b;
  --success: #17693c;
  --info: #1c58a6;
  --statusGiven: #6a3db3;
  --statusAttended: #0a626c;
  --warning: #855300;
  --error: #b02828;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --primary: #e0b872;
    --background: #0e0f11;
    --surface: #1a1c20;
    --border: #2b2e34;
    --foreground: #f4f3f0;
    --muted: #aba59c;
    --success: #5ad48c;
    --info: #86b7f7;
    --statusGiven: #c0a2f5;
    --statusAttended: #6fd3dc;
    --warning: #f2bd55;
    --error: #f88a8a;
  }
}
@media print {
  :root {
    color-scheme: light;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
html {
  -webkit-text-size-adjust: 100%;
}
body {
  background: var(--background);
  color: var(--foreground);
  font:
    0.9375rem/1.35 Inter,
    system-ui,
    sans-serif;
}
h1,
h3 {
  font:
    800 1.5rem/1.2 Heading,
    system-ui,
    sans-serif;
  font-variant-numeric: lining-nums;
}
h3 {
  font-size: 1.125rem;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
footer {
  padding: 16px 16px 32px;
  color: var(--muted);
  font-size: 0.75rem;
  line-height: 1.5;
  text-align: center;
}

.notice {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  padding: 56px 24px;
  text-align: center;
}
.notice p {
  max-width: 22rem;
  color: var(--muted);
  line-height: 1.5;
}
.icon-tile {
  width: 80px;
  margin-bottom: 12px;
  border-radius: 22px;
  background: color-mix(in srgb, var(--primary) 12%, transparent);
  fill: none;
  stroke: var(--primary);
  stroke-width: 2.5;
  stroke-linecap: round;
}
.inactive {
  display: grid;
  grid-template-rows: 1fr auto;
  min-height: 100dvh;
}
