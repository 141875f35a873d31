import { PNG } from 'pngjs';
import { hashText } from './hashText';

const IMAGE_SIZE = 640;
const RIDGE_COUNT = 5;

/** Colours are `0xRRGGBB`. */
const PALETTES = [
  { sky: 0x2b2d6b, horizon: 0xffa26b, sun: 0xfff1c9, land: 0x1d1a3d },
  { sky: 0x2a7f9e, horizon: 0xf6e7c1, sun: 0xffffff, land: 0x0e3b43 },
  { sky: 0xd9587a, horizon: 0xffd9a0, sun: 0xfff8e7, land: 0x4a1942 },
  { sky: 0x0b1836, horizon: 0x4f86b8, sun: 0xe8f1ff, land: 0x060d1f },
  { sky: 0x7fb5a3, horizon: 0xfbf0cf, sun: 0xf2803d, land: 0x1f3d2e },
] as const;

/** Returns a PNG of a landscape whose palette and shapes derive from `prompt`. */
export function createImage(prompt: string): Buffer {
  const seed = hashText(prompt);
  const getFraction = (index: number) => seed.readUInt8(index) / 256;
  const palette = PALETTES[seed.readUInt8(0) % PALETTES.length] ?? PALETTES[0];
  const sunX = 0.25 + getFraction(1) / 2;
  const sunY = 0.28 + getFraction(2) / 8;
  const image = new PNG({ width: IMAGE_SIZE, height: IMAGE_SIZE });

  for (let column = 0; column < IMAGE_SIZE; column++) {
    const x = column / IMAGE_SIZE;
    const ridges = Array.from({ length: RIDGE_COUNT }, (_, index) => ({
      top: getRidgeTop(x, index, getFraction(3 + index) * 20),
      color: mixColors(palette.horizon, palette.land, (index + 1.5) / (RIDGE_COUNT + 0.5)),
    }));
    for (let row = 0; row < IMAGE_SIZE; row++) {
      const y = row / IMAGE_SIZE;
      const sunDistance = Math.sqrt((x - sunX) ** 2 + (y - sunY) ** 2);
      const sunWeight = Math.max((0.09 - sunDistance) * IMAGE_SIZE, 0.45 - sunDistance * 1.3);
      let color = mixColors(
        mixColors(palette.sky, palette.horizon, y * 1.8),
        palette.sun,
        sunWeight,
      );
      for (const ridge of ridges)
        color = mixColors(color, ridge.color, (y - ridge.top) * IMAGE_SIZE);
      image.data.writeUInt32BE(color * 0x100 + 0xff, (row * IMAGE_SIZE + column) * 4);
    }
  }
  return PNG.sync.write(image, { filterType: 1, deflateLevel: 3 });
}

function getRidgeTop(x: number, index: number, phase: number): number {
  const wave = Math.sin(x * 5 + phase) + Math.sin(x * (13 - index) + phase * 2) / 3;
  return 0.5 + index * 0.095 + wave * 0.04;
}

function mixColors(from: number, to: number, weight: number): number {
  if (weight <= 0) return from;
  if (weight >= 1) return to;
  let color = 0;
  for (let shift = 0; shift <= 16; shift += 8) {
    color |= (((from >> shift) & 0xff) * (1 - weight) + ((to >> shift) & 0xff) * weight) << shift;
  }
  return color;
}
