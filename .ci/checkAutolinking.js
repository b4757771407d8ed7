// Fails unless autolinking finds every dependency that ships native code.
// Argument: the path of a file with the output of `react-native config`.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const { dependencies } = require('../package.json');

function hasNativeCode(packageName) {
  return readdirSync(`node_modules/${packageName}`).some(
    fileName => fileName === 'android' || fileName.endsWith('.podspec'),
  );
}

const config = JSON.parse(readFileSync(process.argv[2]));
const nativePackageNames = Object.keys(dependencies)
  .filter(packageName => packageName !== 'react-native')
  .filter(hasNativeCode);

for (const packageName of nativePackageNames) {
  for (const platform of ['ios', 'android']) {
    assert.ok(
      config.dependencies[packageName]?.platforms[platform],
      `${packageName} is not autolinked on ${platform}`,
    );
  }
}
console.log(
  `autolinking: ${nativePackageNames.length} libraries on ios and android`,
);
