import {
  executeStatement,
  queryRow,
  queryRows,
  runTransaction,
} from '../../server/src/database/query.js';
import { advanceDevice, changeDevice, DEVICE_TEMPLATES } from './simulation.js';

/** The fake vendor's devices, each simulated up to the clock's time when it is read. */
export async function createDeviceStore({ pool, clock }) {
  await pool.query(`
    create table if not exists dev.vendor_devices (
      external_id text primary key,
      device_number bigint generated always as identity,
      account text not null,
      simulation jsonb not null
    );
    create index if not exists vendor_devices_account on dev.vendor_devices (account);
  `);

  const parseRow = ({ externalId, account, simulation }) => ({
    ...advanceDevice(simulation, clock.now().getTime()),
    externalId,
    account,
  });

  return {
    /** Gives an account its three devices, unless it has them. */
    async addAccountDevices(account) {
      const updatedAtMs = clock.now().getTime();
      for (const [model, template] of Object.entries(DEVICE_TEMPLATES)) {
        await executeStatement(
          pool,
          `insert into dev.vendor_devices (external_id, account, simulation) values ($1, $2, $3)
           on conflict do nothing`,
          [`${model}:${account}`, account, { ...template, updatedAtMs }],
        );
      }
    },

    async listDevices(account) {
      const rows = await queryRows(
        pool,
        'select * from dev.vendor_devices where account = $1 order by device_number',
        [account],
      );
      return rows.map(parseRow);
    },

    async findDevice(externalId) {
      const row = await queryRow(
        pool,
        'select * from dev.vendor_devices where external_id = $1',
        [externalId],
      );
      return row && parseRow(row);
    },

    updateDevice(externalId, changes) {
      return runTransaction(pool, async db => {
        const row = await queryRow(
          db,
          'select * from dev.vendor_devices where external_id = $1 for update',
          [externalId],
        );
        const device = changeDevice(parseRow(row), changes);
        await executeStatement(
          db,
          'update dev.vendor_devices set simulation = $2 where external_id = $1',
          [externalId, device],
        );
        return device;
      });
    },
  };
}
