/** Draws the portraits of the demo members. Run it after a change to members.json. */
import { readFile } from 'node:fs/promises';

import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import sharp from 'sharp';

type Option<Name extends keyof openPeeps.Options> =
  NonNullable<openPeeps.Options[Name]> extends (infer Value)[] ? Value : never;

interface Appearance {
  count: number;
  head: Option<'head'>;
  skinColor: string;
  hairColor?: string;
  facialHair?: Option<'facialHair'>;
  glasses?: Option<'accessories'>;
}

const SEED_DIRECTORY = 'server/dev/seed';
const WIDTH = 800;
const HEIGHT = 1000;
// Open Peeps are cropped to 704×704. This box leaves space above the head even in a square crop.
const VIEW_BOX = '-40 -190 816 1020';
const FACES: Option<'face'>[] = ['smile', 'calm', 'cute', 'eatingHappy'];
const BACKGROUND_COLORS = [
  '#CFE0B4',
  '#F3D9A4',
  '#F1DDB8',
  '#EBC9C0',
  '#D9CCE8',
  '#C6DDE4',
  '#F6CFB2',
];
const CLOTHING_COLORS = ['8fa7df', 'e78276', '9ddadb', 'fffdf9', 'ffcf77', '8fbf8a'];

function drawPortrait(appearance: Appearance, memberIndex: number, photoIndex: number): string {
  const colorIndex = memberIndex + photoIndex * 2;
  const avatar = createAvatar(openPeeps, {
    head: [appearance.head],
    face: FACES.slice(photoIndex, photoIndex + 1),
    skinColor: [appearance.skinColor],
    headContrastColor: [appearance.hairColor ?? '2c1b18'],
    clothingColor: [CLOTHING_COLORS[colorIndex % CLOTHING_COLORS.length] ?? 'fffdf9'],
    facialHair: appearance.facialHair ? [appearance.facialHair] : [],
    facialHairProbability: 100,
    accessories: appearance.glasses ? [appearance.glasses] : [],
    accessoriesProbability: 100,
    maskProbability: 0,
  });
  return avatar
    .toString()
    .replace('viewBox="0 0 704 704"', `viewBox="${VIEW_BOX}" width="${WIDTH}" height="${HEIGHT}"`)
    .replace(' mask="url(#viewboxMask)"', '');
}

async function generatePortraits(): Promise<void> {
  const members: { key: string; portraits: Appearance }[] = JSON.parse(
    await readFile(`${SEED_DIRECTORY}/members.json`, 'utf8'),
  );

  for (const [memberIndex, { key, portraits }] of members.entries()) {
    for (let photoIndex = 0; photoIndex < portraits.count; photoIndex += 1) {
      const background =
        BACKGROUND_COLORS[(memberIndex + photoIndex * 3) % BACKGROUND_COLORS.length];
      await sharp(Buffer.from(drawPortrait(portraits, memberIndex, photoIndex)))
        .flatten({ background })
        .flop(photoIndex % 2 === 1)
        .webp({ quality: 70 })
        .toFile(`${SEED_DIRECTORY}/portraits/${key}-${photoIndex + 1}.webp`);
    }
  }
}

void generatePortraits();
