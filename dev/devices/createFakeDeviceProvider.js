export async function createFakeDeviceProvider() {
  return { id: 'voltara', name: 'Voltara' };
}
