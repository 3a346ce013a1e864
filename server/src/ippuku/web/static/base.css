/* Design tokens, type and layout helpers. The colours are those of the app's theme. */

@font-face {
  font-family: Nunito;
  font-weight: 500;
  font-display: swap;
  src: url('fonts/nunito-500.woff2');
}

@font-face {
  font-family: Nunito;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/nunito-700.woff2');
}

@font-face {
  font-family: Nunito;
  font-weight: 800;
  font-display: swap;
  src: url('fonts/nunito-800.woff2');
}

:root {
  color-scheme: light dark;
  --background: #f5ede3;
  --surface: #fffdf9;
  --highlight: #ffefd8;
  --border: #e8dcc8;
  --text: #3d2415;
  --text-secondary: #7d5a3c;
  --primary: #7a5230;
  --matcha: #4a6b2f;
  --matcha-surface: #e6efd6;
  --treat: #8a5a00;
  --treat-surface: #fff0c9;
  --danger: #a63d3a;
  --danger-surface: #fbe4e0;
  --shadow: 0 2px 8px rgb(0 0 0 / 6%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #21150d;
    --surface: #312015;
    --highlight: #44301f;
    --border: #4d3826;
    --text: #f5ede3;
    --text-secondary: #cdb292;
    --primary: #ddb88c;
    --matcha: #a9c97f;
    --matcha-surface: #2f3a1e;
    --treat: #f2c25b;
    --treat-surface: #463410;
    --danger: #f09a92;
    --danger-surface: #4a2320;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    500 1rem / 1.5 Nunito,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.2;
  overflow-wrap: anywhere;
  text-wrap: balance;
}

h2 {
  font-size: 1.125rem;
  font-weight: 800;
}

h3 {
  font-size: 1rem;
}

p {
  text-wrap: pretty;
}

a {
  color: var(--primary);
  font-weight: 700;
  text-underline-offset: 3px;
}

:focus-visible {
  outline: 3px solid var(--matcha);
  outline-offset: 2px;
}

.muted {
  color: var(--text-secondary);
}

.small {
  font-size: 0.875rem;
}

.caption {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 700;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.nowrap {
  white-space: nowrap;
}

.user-text {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.row.spread {
  justify-content: space-between;
}
