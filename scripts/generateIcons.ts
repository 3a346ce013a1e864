/** Renders the app icons, the notification icon and the splash images from the logo. */
import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import { DARK_COLORS, FIXED_COLORS, LIGHT_COLORS } from '../src/theme/colors';

const CANVAS_SIZE = 1024;
const TRANSPARENT = '#00000000';
const APP_LOGO_SIZE = 720;
const SPLASH_LOGO_SIZE = 700;
// Android masks everything outside the central 61% of an adaptive icon.
const ADAPTIVE_LOGO_SIZE = 500;

const LOGO = readFileSync('assets/logo.svg', 'utf8');
const DARK_LOGO = LOGO.replaceAll(LIGHT_COLORS.primary, DARK_COLORS.primary);
// Android reads only the alpha channel of a themed or notification icon, so the tea is a hole.
const LOGO_MASK = LOGO.replace(`fill="${FIXED_COLORS.tea}"`, 'fill="#000"').replace(
  /#\w{6}/g,
  '#fff',
);
const SILHOUETTE = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
  <mask id="logo">${LOGO_MASK}</mask>
  <rect width="64" height="64" fill="#fff" mask="url(#logo)"/>
</svg>`;

async function renderIcon(
  name: string,
  {
    svg,
    logoSize,
    background = TRANSPARENT,
  }: { svg: string; logoSize: number; background?: string },
): Promise<void> {
  const logo = await sharp(Buffer.from(svg), { density: 1200 }).resize(logoSize).toBuffer();
  await sharp({ create: { width: CANVAS_SIZE, height: CANVAS_SIZE, channels: 4, background } })
    .composite([{ input: logo }])
    .png({ palette: true })
    .toFile(`assets/${name}.png`);
}

void Promise.all([
  renderIcon('icon', { svg: LOGO, logoSize: APP_LOGO_SIZE, background: LIGHT_COLORS.background }),
  renderIcon('icon-dark', { svg: DARK_LOGO, logoSize: APP_LOGO_SIZE }),
  renderIcon('adaptive-icon', { svg: LOGO, logoSize: ADAPTIVE_LOGO_SIZE }),
  renderIcon('monochrome-icon', { svg: SILHOUETTE, logoSize: ADAPTIVE_LOGO_SIZE }),
  renderIcon('notification-icon', { svg: SILHOUETTE, logoSize: CANVAS_SIZE }),
  renderIcon('splash-icon', { svg: LOGO, logoSize: SPLASH_LOGO_SIZE }),
  renderIcon('splash-icon-dark', { svg: DARK_LOGO, logoSize: SPLASH_LOGO_SIZE }),
]);
