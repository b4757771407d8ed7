import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, preview } from 'vite';
import { getApiProxy } from './vite.config.js';

const projectDirectory = fileURLToPath(new URL('../..', import.meta.url));
const configFile = path.join(projectDirectory, 'dev/preview/vite.config.js');
const buildsDirectory = path.join(projectDirectory, 'build/preview');

const SOURCE_FILES = ['App.js', 'package-lock.json'];
const SOURCE_DIRECTORIES = [
  'src',
  'domain/src',
  'domain/locales',
  'dev/preview',
];

async function getSourceFingerprint() {
  const sourcePaths = SOURCE_FILES.map(file =>
    path.join(projectDirectory, file),
  );
  for (const directory of SOURCE_DIRECTORIES) {
    const directoryPath = path.join(projectDirectory, directory);
    const files = await readdir(directoryPath, { recursive: true });
    sourcePaths.push(...files.map(file => path.join(directoryPath, file)));
  }
  const hash = createHash('sha256');
  for (const sourcePath of sourcePaths) {
    hash.update(`${sourcePath}:${(await stat(sourcePath)).mtimeMs}`);
  }
  return hash.digest('hex').slice(0, 16);
}

async function removeOutdatedBuilds(fingerprint) {
  for (const name of await readdir(buildsDirectory)) {
    if (!name.startsWith(fingerprint)) {
      await rm(path.join(buildsDirectory, name), {
        recursive: true,
        force: true,
      });
    }
  }
}

/** Test files run in separate processes, and share the build of unchanged sources. */
async function ensureBuild() {
  const fingerprint = await getSourceFingerprint();
  const buildDirectory = path.join(buildsDirectory, fingerprint);
  if (!existsSync(buildDirectory)) {
    const outDir = `${buildDirectory}-${randomUUID()}`;
    await build({ configFile, logLevel: 'error', build: { outDir } });
    // The rename fails if another process has finished the same build first.
    await rename(outDir, buildDirectory).catch(() =>
      rm(outDir, { recursive: true }),
    );
    await removeOutdatedBuilds(fingerprint);
  }
  return buildDirectory;
}

/** Serves a production build of the preview on a free port, in front of apiUrl. */
export async function servePreviewBuild(apiUrl) {
  const server = await preview({
    configFile,
    logLevel: 'silent',
    build: { outDir: await ensureBuild() },
    preview: { port: 0, proxy: getApiProxy(apiUrl) },
  });
  return { url: server.resolvedUrls.local[0], stop: () => server.close() };
}
