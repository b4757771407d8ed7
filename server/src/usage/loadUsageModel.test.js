import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requireSuccess } from '../../../test/helpers/apiClient.js';
import { addReadings } from '../../../test/helpers/customerFlows.js';
import { postIntervals } from '../../../test/helpers/meteringFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import { loadReportModel } from './loadUsageModel.js';

const server = setUpTestServer();

/** Two readings by the customer, then dayCount days of intervals with registers from 10 January. */
async function listReportReadingDates(dayCount) {
  const { pool, clock } = server.context;
  const customer = await server.signUp({ meterType: 'smart' });
  await server.setClock('2024-01-25T09:00:00Z');
  await addReadings(customer, { '2024-01-01': 1000, '2024-01-05': 1040 });
  const days = Array.from({ length: dayCount }, (_, index) => ({
    start: `2024-01-${10 + index}T00:00:00+01:00`,
    valuesWh: Array(96).fill(125),
    registerKwh: 1090 + 12 * index,
  }));
  await requireSuccess(postIntervals(server, customer, ...days));

  const model = await loadReportModel(pool, customer.contract, clock.now());
  return model.readings.map(reading => reading.readAt);
}

test('leaves out the readings between the first and the last delivered day', async () => {
  assert.deepEqual(await listReportReadingDates(10), [
    '2024-01-01',
    '2024-01-05',
    '2024-01-10',
    '2024-01-19',
  ]);
});

test('keeps every reading while the projection is based on readings', async () => {
  assert.deepEqual(await listReportReadingDates(3), [
    '2024-01-01',
    '2024-01-05',
    '2024-01-10',
    '2024-01-11',
    '2024-01-12',
  ]);
});
