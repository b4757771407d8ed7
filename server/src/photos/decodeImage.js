import sharp from 'sharp';

const MAX_INPUT_PIXEL_COUNT = 50_000_000;

// Uploads must not reach libvips' other loaders, such as SVG, TIFF and HEIF.
// The block applies to the whole process, so no other server module imports sharp.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
    'VipsForeignLoadNsgifBuffer',
  ],
});

/** A sharp pipeline, which rejects unless buffer is a JPEG, PNG, WebP or GIF. */
export function decodeImage(buffer) {
  return sharp(buffer, { limitInputPixels: MAX_INPUT_PIXEL_COUNT });
}
