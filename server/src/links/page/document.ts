import { hash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import { type Html, html } from './html';
import { STYLE } from './style';

export interface Page {
    title: string;
    body: Html;
}

/** Arrow keys, Escape and swipes follow the page's own links, so it works without this too. */
const SCRIPT = `
const follow = (name) => document.querySelector('.stage [data-key=' + name + ']')?.click();
addEventListener('keydown', (event) => {
    const isPlain = !event.altKey && !event.metaKey && event.target.tagName !== 'VIDEO';
    if (isPlain && /^\\w+$/.test(event.key)) follow(event.key);
});
let start;
addEventListener('touchstart', ({ touches, target }) => {
    const isSwipe = touches.length === 1 && visualViewport.scale < 1.05 && target.tagName !== 'VIDEO';
    start = isSwipe && touches[0];
});
addEventListener('touchend', ({ changedTouches: [end] }) => {
    if (!start) return;
    const across = end.clientX - start.clientX;
    const least = Math.max(60, 2 * Math.abs(end.clientY - start.clientY));
    if (Math.abs(across) > least) follow(across < 0 ? 'ArrowRight' : 'ArrowLeft');
});`;

const POLICY = [
    "default-src 'none'",
    "img-src 'self' data:",
    "media-src 'self'",
    "style-src 'unsafe-inline'",
    `script-src 'sha256-${hash('sha256', SCRIPT, 'base64')}'`,
    "form-action 'self'",
    "frame-ancestors 'none'",
    "base-uri 'none'",
].join('; ');

export function sendPage(reply: FastifyReply, { title, body }: Page): FastifyReply {
    const { markup } = html`<!doctype html>
        <html lang="en">
        <head>
            <meta charset="utf-8">
            <meta name="viewport" content="width=device-width, initial-scale=1">
            <title>${title}</title>
            <link rel="icon" href="data:,">
            <style>${{ markup: STYLE }}</style>
        </head>
        <body>${body}<script>${{ markup: SCRIPT }}</script></body>
        </html>`;
    return reply
        .type('text/html; charset=utf-8')
        .headers({
            'cache-control': 'no-store',
            'content-security-policy': POLICY,
            // The address is the secret.
            'referrer-policy': 'same-origin',
            'x-robots-tag': 'noindex, nofollow',
        })
        .send(markup);
}
