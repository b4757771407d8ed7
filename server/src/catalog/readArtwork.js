import { hash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import sharp from 'sharp';
import { CellError } from '../imports/parseCsvTable.js';

const MAX_ARTWORK_KB = 300;

const MEDIA_TYPES = {
  svg: 'image/svg+xml',
  png: 'image/png',
  jpeg: 'image/jpeg',
  webp: 'image/webp',
};

/** The image that a row's artwork cell names, relative to directory. */
export async function readArtwork(row, directory) {
  try {
    const path = resolve(directory, row.artwork.replaceAll('\\', '/'));
    const fileStats = await stat(path);
    if (!fileStats.isFile() || fileStats.size > MAX_ARTWORK_KB * 1024) {
      throw new Error(`it is not a file of at most ${MAX_ARTWORK_KB} KB`);
    }
    const content = await readFile(path);
    const { format } = await sharp(content).metadata();
    if (!MEDIA_TYPES[format]) {
      throw new Error(`${format} is not SVG, PNG, JPEG or WebP`);
    }
    return {
      content,
      type: MEDIA_TYPES[format],
      hash: hash('sha256', content),
    };
  } catch (error) {
    throw new CellError(row, 'artwork', `cannot be used: ${error.message}`);
  }
}
