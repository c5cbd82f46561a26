import escapeHtml from 'escape-html';
import { z } from 'zod';
import { exactText } from './fields.js';

const STYLE = `
  body { margin: 0; background: #f5f7fa; color: #1f2937; font: 16px/1.5 system-ui, sans-serif }
  header { padding: 16px; background: #0071ce; color: #fff; font-size: 20px; font-weight: 700 }
  main { max-width: 400px; margin: 24px auto; padding: 0 16px; overflow-wrap: anywhere }
  header, main { text-align: center }
  a, button { display: block; box-sizing: border-box; width: 100%; padding: 12px; border: 0;
    border-radius: 8px; background: #0071ce; color: #fff; font: inherit; font-weight: 600;
    text-decoration: none }`;

// With `href` the action is a link; without, a button that posts to the page's own address.
function actionHtml({ label, href }) {
  if (href) return `<a href="${escapeHtml(href)}">${escapeHtml(label)}</a>`;
  return `<form method="post"><button>${escapeHtml(label)}</button></form>`;
}

function send(response, { status = 200, title, text, action }) {
  response.status(status).type('html').send(`<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Arnika: ${escapeHtml(title)}</title>
<style>${STYLE}</style>
<header>Arnika</header>
<main><h1>${escapeHtml(title)}</h1><p>${escapeHtml(text)}</p>${action ? actionHtml(action) : ''}</main>
</html>`);
}

/** A page that a patient opens in a browser by its secret `:token`. `handle` returns its words. */
export const webPage = (route) => ({
  method: 'get',
  access: 'anyone',
  params: z.object({ token: exactText }),
  produces: ['text/html'],
  send,
  ...route,
});
