:root {
  color-scheme: dark light;
  --background: #000000;
  --card: #1c1c1c;
  --text: #ffffff;
  --secondary-text: #c5c5c5;
  --accent-text: #62c268;
  --separator: #444444;
  --invalid-fill: #d32525;
}

@media (prefers-color-scheme: light), print {
  :root {
    color-scheme: light;
    --background: #ffffff;
    --card: #f6f6f6;
    --text: #000000;
    --secondary-text: #666666;
    --accent-text: #26752c;
    --separator: #e0e0e0;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 28rem;
  margin: 0 auto;
  padding: 16px 16px 32px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-align: center;
}

main {
  border-radius: 14px;
  background: var(--card);
}

header,
section,
dl {
  padding: 20px;
}

header {
  padding-bottom: 0;
}

h1 {
  font-size: clamp(1.25rem, 6vw, 1.5rem);
  line-height: 1.2;
}

h2 {
  font-size: 1.25rem;
  line-height: 1.25;
}

.label,
.ticket-type {
  color: var(--accent-text);
  font-weight: 600;
}

.label {
  margin-bottom: 4px;
  font-size: 0.875rem;
}

.hint {
  margin-top: 12px;
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.qr-code {
  max-width: 280px;
  margin: 0 auto 16px;
}

.qr-code svg {
  display: block;
  border-radius: 10px;
}

.cancellation {
  margin-bottom: 16px;
  padding: 24px 20px;
  border-radius: 10px;
  background: var(--invalid-fill);
  color: #ffffff;
}

.cancellation h2 {
  margin: 4px 0 8px;
}

dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 12px 20px;
  border-top: 2px dashed var(--separator);
  text-align: left;
}

dt,
small {
  color: var(--secondary-text);
}

small {
  display: block;
  font-size: 0.875rem;
}

footer {
  margin-top: 20px;
  color: var(--secondary-text);
  font-size: 0.875rem;
  font-weight: 700;
}

/* Browsers omit background colours on paper by default. */
@media print {
  main,
  .cancellation {
    border: 2px solid var(--text);
    background: none;
    color: var(--text);
    break-inside: avoid;
  }

  .screen-only {
    display: none;
  }
}
