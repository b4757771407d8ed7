// Renders every native icon and launch image from src/assets/logo.svg.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const ANDROID_DIRECTORY = path.join(ROOT_DIRECTORY, 'android/app/src/main/res');
const IOS_DIRECTORY = path.join(ROOT_DIRECTORY, 'ios/Arnika/Images.xcassets');
const LOGO_PATH = path.join(ROOT_DIRECTORY, 'src/assets/logo.svg');

const LAUNCH_LOGO_SIZE_DP = 160;
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// viewBoxSize is in the logo's units, in which the flower is 72 wide.
const HIDDEN_BACKGROUND_CSS = '#background { display: none }';
const ROUNDED_TILE = { viewBoxSize: 100, css: '' };
const FLOWER = { viewBoxSize: 100, css: HIDDEN_BACKGROUND_CSS };
// Launchers show the inner 72 of an adaptive icon's 108 dp.
const ADAPTIVE_FOREGROUND = { viewBoxSize: 150, css: HIDDEN_BACKGROUND_CSS };
const WHITE_SILHOUETTE = {
  viewBoxSize: 78,
  css: `${HIDDEN_BACKGROUND_CSS} #petals, #centre { fill: white }`,
};

const ANDROID_IMAGES = [
  { type: 'mipmap', name: 'ic_launcher', sizeDp: 48, variant: ROUNDED_TILE },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    sizeDp: 108,
    variant: ADAPTIVE_FOREGROUND,
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    sizeDp: 24,
    variant: WHITE_SILHOUETTE,
  },
  {
    type: 'drawable',
    name: 'launch_logo',
    sizeDp: LAUNCH_LOGO_SIZE_DP,
    variant: FLOWER,
  },
];

const logoSvg = await readFile(LOGO_PATH, 'utf8');

function renderLogo({ viewBoxSize, css }, sizePx) {
  const origin = -viewBoxSize / 2;
  const viewBox = [origin, origin, viewBoxSize, viewBoxSize].join(' ');
  const svg = logoSvg
    .replace(
      /viewBox="[^"]*"/,
      `viewBox="${viewBox}" width="${sizePx}" height="${sizePx}"`,
    )
    .replace('</svg>', `<style>${css}</style></svg>`);
  return sharp(Buffer.from(svg));
}

async function writeAndroidImages({ type, name, sizeDp, variant }) {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const directory = path.join(ANDROID_DIRECTORY, `${type}-${density}`);
    await mkdir(directory, { recursive: true });
    await renderLogo(variant, sizeDp * scale).toFile(
      path.join(directory, `${name}.png`),
    );
  }
}

// The App Store rejects an icon with an alpha channel.
function renderIosIcon({ size, scale }) {
  const sizePx = parseFloat(size) * parseFloat(scale);
  return renderLogo(FLOWER, sizePx).flatten({ background: '#1A1A2E' });
}

function renderIosLaunchLogo({ scale }) {
  return renderLogo(FLOWER, LAUNCH_LOGO_SIZE_DP * parseFloat(scale));
}

async function writeIosImageSet(name, renderImage) {
  const directory = path.join(IOS_DIRECTORY, name);
  const contents = await readFile(path.join(directory, 'Contents.json'));
  for (const image of JSON.parse(contents).images) {
    await renderImage(image).toFile(path.join(directory, image.filename));
  }
}

await Promise.all(ANDROID_IMAGES.map(writeAndroidImages));
await writeIosImageSet('AppIcon.appiconset', renderIosIcon);
await writeIosImageSet('LaunchLogo.imageset', renderIosLaunchLogo);
