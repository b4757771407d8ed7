// Fails if a release bundle contains development or test code.
// Argument: the path of the bundle's source map.
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const FORBIDDEN_PATH_PATTERN = /^(dev|test)\/|\.test\.js$/;

const sourceMap = JSON.parse(readFileSync(process.argv[2]));
const sourcePaths = sourceMap.sources.map(source => path.relative('.', source));
const forbiddenPaths = sourcePaths.filter(sourcePath =>
  FORBIDDEN_PATH_PATTERN.test(sourcePath),
);

assert.ok(
  sourcePaths.includes('index.js'),
  'source map paths do not resolve against the project root',
);
assert.ok(
  forbiddenPaths.length === 0,
  `release bundle contains ${forbiddenPaths.join(', ')}`,
);
