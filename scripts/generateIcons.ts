/** Renders the app icon, the Android adaptive icon and the splash image from the logo. */
import sharp from 'sharp';

const CANVAS_SIZE = 1024;
const CREAM = '#F5EDE3';
const TRANSPARENT = '#00000000';

async function renderIcon(outputFile: string, logoSize: number, background: string): Promise<void> {
  const logo = await sharp('assets/logo.svg', { density: 1200 }).resize(logoSize).toBuffer();
  await sharp({ create: { width: CANVAS_SIZE, height: CANVAS_SIZE, channels: 4, background } })
    .composite([{ input: logo }])
    .png({ palette: true })
    .toFile(outputFile);
}

void Promise.all([
  renderIcon('assets/icon.png', 720, CREAM),
  // Android masks everything outside the central 61% of an adaptive icon.
  renderIcon('assets/adaptive-icon.png', 500, TRANSPARENT),
  renderIcon('assets/splash-icon.png', 700, TRANSPARENT),
]);
