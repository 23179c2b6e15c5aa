import { palettes } from '@goodcheck/mobile/design-system/tokens';

const { page, card, raised, text, quiet, action } = palettes.dark;

export const escape = (words: string): string =>
  words.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

export const cardHtml = (title: string, lines: string[], controls = ''): string =>
  `<section><h2>${escape(title)}</h2>${lines.map((line) => `<p>${escape(line)}</p>`).join('')}${controls}</section>`;

export const pageHtml = (title: string, appUrl: string, cards: string[]): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title} · Goodcheck</title>
<style>
  body { max-width: 640px; margin: auto; padding: 16px; font: 16px/1.4 system-ui, sans-serif; color: ${text}; background: ${page} }
  nav, form { display: flex; flex-wrap: wrap; gap: 8px }
  a { padding: 12px 16px 12px 0; color: ${action} }
  section { margin-bottom: 16px; padding: 24px; border-radius: 32px; background: ${card} }
  h2 { margin: 0; font-size: 20px }
  p { color: ${quiet}; white-space: pre-line }
  button { min-height: 48px; padding: 0 20px; border: 0; border-radius: 24px; font: inherit; font-weight: 600; color: ${text}; background: ${raised}; cursor: pointer }
</style>
<nav><a href="${appUrl}" target="_blank">Open the app</a><a href="/dev">Controls</a><a href="/dev/mail">Mailbox</a></nav>
<h1>${title}</h1>
${cards.join('')}`;
