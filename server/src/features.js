import { existsSync, readdirSync } from 'node:fs';

async function importFeatureModules(fileName) {
  const urls = readdirSync(import.meta.dirname)
    .map(directory => new URL(`./${directory}/${fileName}`, import.meta.url))
    .filter(existsSync);
  const modules = await Promise.all(urls.map(url => import(url)));
  return modules.flatMap(module => module.default);
}

export const loadRoutes = () => importFeatureModules('routes.js');
export const loadSockets = () => importFeatureModules('socket.js');
export const loadJobs = () => importFeatureModules('jobs.js');
export const loadCommands = () => importFeatureModules('commands.js');
export const loadChecks = () => importFeatureModules('checks.js');
