import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const SHEET_PREFIX = 'contact-sheet-';
const COLUMN_COUNT = 4;
const GAP = 16;

async function writeContactSheet(imagePaths, width, sheetPath) {
  const images = await Promise.all(
    imagePaths.map(imagePath =>
      sharp(imagePath).resize({ width }).toBuffer({ resolveWithObject: true }),
    ),
  );
  const canvas = {
    width: images.length * (width + GAP) + GAP,
    height: Math.max(...images.map(({ info }) => info.height)) + 2 * GAP,
    channels: 3,
    background: '#D9D6CF',
  };
  await sharp({ create: canvas })
    .composite(
      images.map(({ data }, index) => ({
        input: data,
        left: GAP + index * (width + GAP),
        top: GAP,
      })),
    )
    .toFile(sheetPath);
}

/** Replaces the directory's contact sheets, and resolves to their paths. */
export async function writeContactSheets(
  imagePaths,
  { width, outputDirectory },
) {
  for (const file of await readdir(outputDirectory)) {
    if (file.startsWith(SHEET_PREFIX)) {
      await rm(path.join(outputDirectory, file));
    }
  }
  const sheetPaths = [];
  for (let start = 0; start < imagePaths.length; start += COLUMN_COUNT) {
    const fileName = `${SHEET_PREFIX}${sheetPaths.length + 1}.png`;
    const sheetPath = path.join(outputDirectory, fileName);
    await writeContactSheet(
      imagePaths.slice(start, start + COLUMN_COUNT),
      width,
      sheetPath,
    );
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}
