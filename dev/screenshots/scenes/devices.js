import { getNextReadyBy, HOUR_MS } from '@arnika/domain';

const CAR_INDEX = 0;
const HEAT_PUMP_INDEX = 1;
const AIR_CONDITIONER_INDEX = 2;

/** Puts a device of the fake vendor into a state, and returns its id. */
async function prepareDevice({ server, customer }, index, changes) {
  const { body } = await customer.get('/devices');
  const { id } = body.items[index];
  await server.api.patch(`/dev/devices/${id}`, { online: true, ...changes });
  return id;
}

async function openCar(tools, { changes, leadHourCount } = {}) {
  const deviceId = await prepareDevice(tools, CAR_INDEX, {
    pluggedIn: true,
    batteryPct: 40,
    ...changes,
  });
  const readyBy = leadHourCount
    ? new Date(Date.now() + leadHourCount * HOUR_MS)
    : getNextReadyBy('07:00', new Date(Date.now() + 4 * HOUR_MS));
  await tools.customer.put(`/devices/${deviceId}/plan`, {
    readyBy,
    targetPct: 80,
  });
  await tools.openScreen('Car', { deviceId });
}

async function openDeviceScreen(tools, screenName, index, changes) {
  const deviceId = await prepareDevice(tools, index, changes);
  await tools.openScreen(screenName, { deviceId });
}

async function openScheduleSheet(tools, buttonName) {
  await openDeviceScreen(tools, 'HvacSchedule', HEAT_PUMP_INDEX);
  await tools.page.getByRole('button', { name: buttonName }).first().click();
}

// The last scene about each device leaves it in its usual state.
const SMART_METER_SCENES = {
  'car-no-plan': async tools => {
    const deviceId = await prepareDevice(tools, CAR_INDEX, {
      pluggedIn: false,
    });
    await tools.customer.delete(`/devices/${deviceId}/plan`);
    await tools.openScreen('Car', { deviceId });
  },
  'car-offline': tools => openCar(tools, { changes: { online: false } }),
  'car-not-enough-time': tools => openCar(tools, { leadHourCount: 1 }),
  'car-charge-now': async tools => {
    await openCar(tools);
    await tools.pressButton(tools.t('devices.car.chargeNow'));
  },
  'car-target': async tools => {
    await openCar(tools);
    await tools.page.getByText(tools.t('devices.car.readyBy')).click();
  },
  car: openCar,
  charges: tools => openDeviceScreen(tools, 'Charges', CAR_INDEX),
  settings: tools => openDeviceScreen(tools, 'DeviceSettings', CAR_INDEX),
  remove: async tools => {
    await openDeviceScreen(tools, 'DeviceSettings', CAR_INDEX);
    await tools.pressButton(tools.t('devices.settings.remove.label'));
  },
  'hvac-offline': tools =>
    openDeviceScreen(tools, 'Hvac', AIR_CONDITIONER_INDEX, { online: false }),
  list: async tools => {
    await prepareDevice(tools, AIR_CONDITIONER_INDEX, { online: false });
    await tools.openTab('Devices');
  },
  'hvac-off': tools => openDeviceScreen(tools, 'Hvac', AIR_CONDITIONER_INDEX),
  hvac: tools => openDeviceScreen(tools, 'Hvac', HEAT_PUMP_INDEX),
  schedule: tools => openDeviceScreen(tools, 'HvacSchedule', HEAT_PUMP_INDEX),
  'schedule-entry': tools => openScheduleSheet(tools, /06:00/),
  'schedule-copy': tools => openScheduleSheet(tools, /Copy|kopieren/),
  connect: ({ openScreen }) => openScreen('ConnectDevice'),
  'vendor-sign-in': async ({ page, openScreen, pressButton }) => {
    await openScreen('ConnectDevice');
    await pressButton(/Voltara/);
    await page.frameLocator('iframe').getByRole('textbox').waitFor();
  },
};

export default [
  ...Object.entries(SMART_METER_SCENES).map(([name, run]) => ({
    name: `devices-${name}`,
    login: 'smart',
    run,
  })),
  {
    name: 'devices-standard-meter',
    login: 'standard',
    run: ({ openTab }) => openTab('Devices'),
  },
  {
    name: 'devices-ended-contract',
    login: 'ended',
    run: ({ openTab }) => openTab('Devices'),
  },
];
