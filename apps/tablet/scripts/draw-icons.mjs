// Draws the app's icons and splash picture. Run it after changing the drawing, and commit what it writes.
import { writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';

const TEACHER = '#2C5F5A';

const STEP_CARDS = `<g stroke="#25302E" stroke-width="12" stroke-linecap="round" stroke-linejoin="round">
    <rect x="140" y="120" width="190" height="210" rx="28" fill="#B4BCF0" transform="rotate(-12 256 256)"/>
    <rect x="162" y="134" width="212" height="252" rx="28" fill="#FFFDF8"/>
    <rect x="214" y="178" width="108" height="108" rx="18" fill="#F7E9C8"/>
    <path d="m240 234 21 21 37-45M214 334h108" fill="none" stroke-width="16"/>
  </g>`;

const svg = (...parts) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 512 512">\n  ${parts.join('\n  ')}\n</svg>\n`;
const scaled = (by) => `<g transform="translate(256 256) scale(${by}) translate(-256 -256)">${STEP_CARDS}</g>`;
const SQUARE = `<rect width="512" height="512" fill="${TEACHER}"/>`;

// The web's and Android's icons may be cut to a circle, so their cards are smaller.
const PICTURES = [
  ['public/icon-512.png', 512, svg(SQUARE, STEP_CARDS)],
  ['assets/icon.png', 1024, svg(SQUARE, scaled(1.25))],
  ['assets/adaptive-icon.png', 1024, svg(scaled(0.8))],
  ['assets/splash.png', 1024, svg(`<circle cx="256" cy="256" r="256" fill="${TEACHER}"/>`, scaled(1.1))],
];

const save = (path, content) => writeFileSync(new URL(`../${path}`, import.meta.url), content);

save('public/icon.svg', svg(SQUARE, STEP_CARDS));
const browser = await chromium.launch({ executablePath: process.env.CHROMIUM });
for (const [path, size, drawing] of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin: 0">${drawing}`);
  // The App Store refuses an icon with an alpha channel.
  save(path, await page.screenshot({ omitBackground: !drawing.includes(SQUARE) }));
}
await browser.close();
