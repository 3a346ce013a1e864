/** Lays out screenshots/<feature>/<variant>/*.png on labelled sheets in screenshots/. */
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { test } from '@playwright/test';
import sharp, { type OverlayOptions } from 'sharp';

import { LAPTOP, PHONE, SMALL_PHONE } from './devices';
import { SCREENSHOT_DIRECTORY } from './scenes';

const GAP = 16;
const LABEL_HEIGHT = 32;
const ROW_COUNT = 2;
const MAX_SHEET_WIDTH = 2100;
const MAX_TILE_WIDTH = 1000;

async function listDirectories(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { withFileTypes: true });
  return entries.filter((entry) => entry.isDirectory()).map((entry) => entry.name);
}

function getTileSize(variant: string): { width: number; height: number } {
  const { viewport } =
    [PHONE, SMALL_PHONE].find((device) => variant.startsWith(`${device.viewport.width}-`)) ??
    LAPTOP;
  return { width: Math.min(viewport.width, MAX_TILE_WIDTH), height: viewport.height };
}

function drawLabel(text: string, width: number): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${LABEL_HEIGHT}">` +
      `<text y="22" font-family="sans-serif" font-size="18" fill="#fff">${text}</text></svg>`,
  );
}

async function writeSheets(feature: string, variant: string): Promise<void> {
  const directory = path.join(SCREENSHOT_DIRECTORY, feature, variant);
  const fileNames = await readdir(directory);
  const { width, height } = getTileSize(variant);
  const columnCount = Math.min(fileNames.length, Math.floor(MAX_SHEET_WIDTH / (width + GAP)));
  const tilesPerSheet = columnCount * ROW_COUNT;
  const rowHeight = LABEL_HEIGHT + height + GAP;

  for (let sheetIndex = 0; sheetIndex * tilesPerSheet < fileNames.length; sheetIndex += 1) {
    const sheetFileNames = fileNames.slice(sheetIndex * tilesPerSheet).slice(0, tilesPerSheet);
    const overlays: OverlayOptions[] = [];
    for (const [index, fileName] of sheetFileNames.entries()) {
      const left = GAP + (index % columnCount) * (width + GAP);
      const top = Math.floor(index / columnCount) * rowHeight;
      const tile = sharp(path.join(directory, fileName)).resize(width, height, {
        fit: 'contain',
        position: 'top',
        background: '#666',
      });
      overlays.push(
        { input: drawLabel(path.parse(fileName).name, width), left, top },
        { input: await tile.toBuffer(), left, top: top + LABEL_HEIGHT },
      );
    }
    await sharp({
      create: {
        width: GAP + columnCount * (width + GAP),
        height: Math.ceil(sheetFileNames.length / columnCount) * rowHeight,
        channels: 3,
        background: '#666',
      },
    })
      .composite(overlays)
      .toFile(path.join(SCREENSHOT_DIRECTORY, `${feature}-${variant}-${sheetIndex + 1}.png`));
  }
}

test('contact sheets', async () => {
  test.slow();
  for (const feature of await listDirectories(SCREENSHOT_DIRECTORY)) {
    for (const variant of await listDirectories(path.join(SCREENSHOT_DIRECTORY, feature))) {
      await writeSheets(feature, variant);
    }
  }
});
