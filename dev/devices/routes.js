export default async function registerFakeVendorRoutes() {}
