import { readFileSync } from 'node:fs';
import path from 'node:path';
import escapeHtml from 'escape-html';
import type { PageText } from './page-text';

const STYLE_SHEET = readFileSync(
  path.join(__dirname, 'ticket-page.css'),
  'utf8',
);

/**
 * The page has no script and loads no resource. The content security policy
 * would upgrade such a request to HTTPS, which fails on a plain HTTP server.
 */
export function renderPage(
  text: PageText,
  title: string,
  bodyHtml: string,
): string {
  return `<!doctype html>
<html lang="${text.language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="format-detection" content="telephone=no">
    <title>${escapeHtml(title)}</title>
    <link rel="icon" href="data:,">
    <style>${STYLE_SHEET}</style>
  </head>
  <body>
    ${bodyHtml}
    <footer>Gatelight</footer>
  </body>
</html>`;
}
