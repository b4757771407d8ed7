import { LANGUAGES } from '@arnika/domain';
import { Option, program } from 'commander';
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { startPreviewBrowser } from '../../test/browser/helpers/previewBrowser.js';
import { createCustomerFlows } from '../../test/helpers/customerFlows.js';
import { startDevServer } from '../../test/helpers/devServer.js';
import { runScript } from '../../test/helpers/processes.js';
import { captureScene } from './captureScene.js';
import { writeContactSheets } from './contactSheets.js';

const options = program
  .name('npm run screenshots --')
  .description(
    'Captures the scenes in dev/screenshots/scenes into screenshots/',
  )
  .option(
    '--filter <pattern>',
    'only scenes whose name matches this RegExp',
    '',
  )
  .option('--width <dp>', 'width of the phone', Number, 390)
  .addOption(
    new Option('--language <code>', 'only one language').choices(LANGUAGES),
  )
  .option('--offline', "cut the connection after each scene's steps")
  .option('--api-url <url>', 'use a running dev server instead of starting one')
  .parse()
  .opts();

async function loadScenes() {
  const directory = new URL('scenes/', import.meta.url);
  const modules = await Promise.all(
    (await readdir(directory)).map(file => import(new URL(file, directory))),
  );
  return modules
    .flatMap(module => module.default)
    .filter(scene => new RegExp(options.filter).test(scene.name));
}

function connectToServer(url) {
  const runCli = (...commandArguments) =>
    runScript(['dev/cli.js', ...commandArguments], process.env);
  return { url, runCli, ...createCustomerFlows({ url, runCli }) };
}

async function captureScenes(scenes, sceneOptions) {
  const imagePaths = [];
  for (const scene of scenes) {
    for (const language of options.language ? [options.language] : LANGUAGES) {
      try {
        imagePaths.push(
          await captureScene(scene, { ...sceneOptions, language }),
        );
      } catch (error) {
        console.error(
          `Scene ${scene.name} (${language}) failed: ${error.message}`,
        );
        process.exitCode = 1;
      }
    }
  }
  return imagePaths;
}

const scenes = await loadScenes();
if (scenes.length === 0) {
  program.error(`No scene matches --filter ${options.filter}`);
}
const { width, offline: isOffline, apiUrl } = options;
const outputDirectory = path.resolve(
  'screenshots',
  isOffline ? `${width}-offline` : `${width}`,
);
await mkdir(outputDirectory, { recursive: true });

const server = apiUrl
  ? connectToServer(apiUrl)
  : await startDevServer({ hasDemoData: true });
let previewBrowser;
try {
  previewBrowser = await startPreviewBrowser(server.url);
  const imagePaths = await captureScenes(scenes, {
    server,
    openApp: previewBrowser.openApp,
    width,
    isOffline,
    outputDirectory,
  });
  const sheetPaths = await writeContactSheets(imagePaths, {
    width,
    outputDirectory,
  });
  console.log(`Captured ${imagePaths.length} screens. Contact sheets:`);
  console.log(sheetPaths.join('\n'));
} finally {
  await previewBrowser?.stop();
  await server.stop?.();
}
