import assert from 'node:assert/strict';
import { test } from 'node:test';
import moment from 'moment-timezone';
import { BERLIN_ZONE_DATA } from './berlinZoneData.js';

test('has the transitions of the installed moment-timezone', () => {
  assert.deepEqual(
    moment.tz.unpack(BERLIN_ZONE_DATA).untils,
    moment.tz.zone('Europe/Berlin').untils,
  );
});
