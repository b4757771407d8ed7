function loadApiUrl({ isDebugBuild }) {
  jest.resetModules();
  jest.replaceProperty(global, '__DEV__', isDebugBuild);
  return require('./apiUrl').API_URL;
}

afterEach(() => jest.restoreAllMocks());

it('is the local server in a debug build', () => {
  expect(loadApiUrl({ isDebugBuild: true })).toBe('http://localhost:3000');
});

it('is an HTTPS origin in a release build', () => {
  expect(loadApiUrl({ isDebugBuild: false })).toMatch(/^https:\/\/[^/]+$/);
});
