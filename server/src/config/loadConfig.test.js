import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadConfig } from './loadConfig.js';

function loadTrustedProxies(text) {
  return loadConfig({ TRUSTED_PROXIES: text }, ['trustedProxies'])
    .trustedProxies;
}

test('reads a list of trusted proxies', () => {
  assert.deepEqual(loadTrustedProxies('loopback, 10.0.0.0/8'), [
    'loopback',
    '10.0.0.0/8',
  ]);
});

test('refuses a host name as a trusted proxy', () => {
  assert.throws(
    () => loadTrustedProxies('proxy.example.com'),
    /TRUSTED_PROXIES is invalid: expected IP addresses/,
  );
});
