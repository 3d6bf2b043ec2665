// Draws the PNGs in assets/ from one mark: a plate with a contented face.
import { BRAND_COLOR, DRAWING } from '@/theme/palette';
import { launchChromium } from './chromium';

const { outline, white, mint, cheek, amber } = DRAWING;

const FEATURES = `<path d="M-27-9q9 10 18 0M9-9q9 10 18 0M-13 15q13 13 26 0"
  fill="none" stroke-width="5.5" stroke-linecap="round" />`;

const MARK = `
  <circle r="60" fill="${white}" />
  <circle r="47" fill="none" stroke="${mint}" stroke-width="3.5" />
  <circle cx="-28" cy="10" r="7" fill="${cheek}" />
  <circle cx="28" cy="10" r="7" fill="${cheek}" />
  <g stroke="${outline}">${FEATURES}</g>
  <g transform="rotate(-30)">
    <rect x="47" y="-18" width="22" height="36" rx="11" fill="${amber}" stroke="${BRAND_COLOR}" stroke-width="4" />
    <circle cx="58" cy="-6" r="3.2" fill="${outline}" />
  </g>`;

// Android tints these itself, and reads only their transparency.
const SILHOUETTE = `
  <mask id="face"><circle r="60" fill="white" /><g stroke="black" transform="scale(1.35)">${FEATURES}</g></mask>
  <circle r="60" fill="white" mask="url(#face)" />`;

const ground = (radius: number) =>
  `<circle r="${radius}" fill="${BRAND_COLOR}" />`;

/** `reach` is half the picture's width, in the mark's units. */
const PICTURES = [
  { name: 'icon', pixels: 1024, reach: 88, body: ground(200) + MARK },
  { name: 'icon-dark', pixels: 1024, reach: 88, body: MARK },
  { name: 'icon-foreground', pixels: 1024, reach: 126, body: MARK },
  { name: 'icon-monochrome', pixels: 1024, reach: 126, body: SILHOUETTE },
  { name: 'notification-icon', pixels: 96, reach: 66, body: SILHOUETTE },
  { name: 'splash', pixels: 1024, reach: 92, body: ground(92) + MARK },
];

async function main() {
  const browser = await launchChromium();
  const page = await browser.newPage();
  for (const { name, pixels, reach, body } of PICTURES) {
    const viewBox = [-reach, -reach, 2 * reach, 2 * reach].join(' ');
    await page.setContent(
      `<svg width="${pixels}" height="${pixels}" viewBox="${viewBox}">${body}</svg>`,
    );
    await page
      .locator('svg')
      .screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
