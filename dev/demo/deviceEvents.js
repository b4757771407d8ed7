import {
  addDays,
  addMilliseconds,
  getNextReadyBy,
  HOUR_MS,
  toBerlinInstant,
} from '@arnika/domain';
import { saveChargeSettings } from '../../server/src/charging/controlCar.js';
import {
  refreshDevice,
  renameDevice,
} from '../../server/src/devices/manageDevices.js';
import { listCustomerDevices } from '../../server/src/devices/queries.js';
import {
  finishVendorSignIn,
  startVendorSignIn,
} from '../../server/src/deviceVendors/vendorSignIn.js';
import { saveSchedule } from '../../server/src/heating/controlHvacUnit.js';

const ACCOUNT = 'jonas';
const DEVICE_NAMES = ['Family car', 'Heat pump', 'Bedroom'];
const READY_TIME = '07:00';
const TARGET_PCT = 80;

// The battery level at each plug-in, by days before today.
const PAST_PLUG_INS = [
  { daysAgo: 5, batteryPct: 34 },
  { daysAgo: 4, batteryPct: 58 },
  { daysAgo: 3, batteryPct: 22 },
  { daysAgo: 2, batteryPct: 47 },
];

const SCHEDULE_ENTRIES = [0, 1, 2, 3, 4, 5, 6].flatMap(weekday => {
  const isWeekend = weekday === 0 || weekday === 6;
  const targetsC = isWeekend
    ? { '08:00': 21, '23:00': 18 }
    : { '06:00': 21, '08:30': 19, '17:00': 21, '22:00': 18 };
  return Object.entries(targetsC).map(([time, targetC]) => ({
    weekday,
    time,
    mode: 'heat',
    targetC,
  }));
});

const getDeviceKey = ({ id, customerId }) => ({ customerId, deviceId: id });

async function connectDevices(context, { id: customerId, language }) {
  const [provider] = context.deviceProviders;
  const { authorizationUrl } = await startVendorSignIn(context, {
    customerId,
    language,
    vendor: provider.id,
  });
  const { searchParams } = new URL(authorizationUrl, context.config.publicUrl);
  const request = { ...Object.fromEntries(searchParams), account: ACCOUNT };
  await provider.deviceStore.addAccountDevices(ACCOUNT);
  const code = await provider.authorizationServer.issueCode(request);
  await finishVendorSignIn(context, { customerId, state: request.state, code });

  const devices = await listCustomerDevices(context.pool, customerId);
  for (const [index, device] of devices.entries()) {
    await renameDevice(context, getDeviceKey(device), DEVICE_NAMES[index]);
  }
  const heatPump = devices.find(device => device.kind === 'hvac');
  await saveSchedule(context, getDeviceKey(heatPump), SCHEDULE_ENTRIES);
}

async function planNextMorning(context, car, batteryPct) {
  const [{ deviceStore }] = context.deviceProviders;
  await deviceStore.updateDevice(car.externalId, { batteryPct });
  const earliestReadyBy = addMilliseconds(context.clock.now(), 4 * HOUR_MS);
  return saveChargeSettings(context, getDeviceKey(car), {
    readyBy: getNextReadyBy(READY_TIME, earliestReadyBy),
    targetPct: TARGET_PCT,
  });
}

// The clock goes back, because a night's prices are only there afterwards.
async function replayPastCharges(context, customer, today) {
  const { pool, clock } = context;
  const eventTime = clock.now();
  const [car] = await listCustomerDevices(pool, customer.id);
  for (const { daysAgo, batteryPct } of PAST_PLUG_INS) {
    await clock.set(toBerlinInstant(addDays(today, -daysAgo), '18:00'));
    const { slotDetails, readyBy } = await planNextMorning(
      context,
      car,
      batteryPct,
    );
    const boundaries = slotDetails.flatMap(({ start, end }) => [start, end]);
    for (const instant of [...boundaries, readyBy]) {
      await clock.set(instant);
      await refreshDevice(context, getDeviceKey(car));
    }
  }
  await clock.set(eventTime);
}

/** The smart-meter customer's devices, heating schedule and charges. */
export function listDeviceEvents(today) {
  return [
    {
      date: addDays(today, -1),
      async run(context, { smart }) {
        await connectDevices(context, smart);
        await replayPastCharges(context, smart, today);
      },
    },
    {
      date: today,
      async run(context, { smart }) {
        const [car] = await listCustomerDevices(context.pool, smart.id);
        await planNextMorning(context, car, 40);
      },
    },
  ];
}
