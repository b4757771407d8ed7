import { isUtf8 } from 'node:buffer';
import { hash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { CellError } from '../imports/parseCsvTable.js';
import { decodeImage } from '../photos/decodeImage.js';

const MAX_ARTWORK_KB = 300;

const MEDIA_TYPES = {
  svg: 'image/svg+xml',
  png: 'image/png',
  jpeg: 'image/jpeg',
  webp: 'image/webp',
};

const SVG_ROOT_PATTERN = /<svg\s[^>]*xmlns=.http:\/\/www\.w3\.org\/2000\/svg/;

// decodeImage refuses SVG, so an SVG is recognized by its root element.
async function detectFormat(content) {
  if (isUtf8(content) && SVG_ROOT_PATTERN.test(String(content))) {
    return 'svg';
  }
  const { format } = await decodeImage(content).metadata();
  return format;
}

/** The image that a row's artwork cell names, relative to directory. */
export async function readArtwork(row, directory) {
  try {
    const path = resolve(directory, row.artwork.replaceAll('\\', '/'));
    const fileStats = await stat(path);
    if (!fileStats.isFile() || fileStats.size > MAX_ARTWORK_KB * 1024) {
      throw new Error(`it is not a file of at most ${MAX_ARTWORK_KB} KB`);
    }
    const content = await readFile(path);
    const format = await detectFormat(content);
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
