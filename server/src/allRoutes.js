import registerAccountRoutes from './account/routes.js';
import registerAgentRoutes from './agents/routes.js';
import registerAuthRoutes from './auth/routes.js';
import registerChargingRoutes from './charging/routes.js';
import registerChatRoutes from './chat/routes.js';
import registerChatSocket from './chat/socket.js';
import registerConfigRoutes from './config/routes.js';
import registerConsoleRoutes from './console/routes.js';
import registerConsumptionRoutes from './consumption/routes.js';
import registerContractRoutes from './contracts/routes.js';
import registerConversationRoutes from './conversations/routes.js';
import registerCustomerRoutes from './customers/routes.js';
import registerDepositRoutes from './deposit/routes.js';
import registerDeviceLinkRoutes from './deviceVendors/routes.js';
import registerDeviceRoutes from './devices/routes.js';
import registerDeviceSocket from './devices/socket.js';
import registerHealthRoutes from './health/routes.js';
import registerHeatingRoutes from './heating/routes.js';
import registerHomeRoutes from './home/routes.js';
import registerImpactRoutes from './impact/routes.js';
import registerInvoiceRoutes from './invoices/routes.js';
import registerLegalRoutes from './legal/routes.js';
import registerLiveWattsRoutes from './liveWatts/routes.js';
import registerLiveWattsEvents from './liveWatts/socket.js';
import registerMeteringRoutes from './metering/routes.js';
import registerPaymentRoutes from './payments/routes.js';
import registerPerkRoutes from './perks/routes.js';
import registerPhotoRoutes from './photos/routes.js';
import registerPriceCapRoutes from './priceCaps/routes.js';
import registerPriceRoutes from './prices/routes.js';
import registerPriceEvents from './prices/socket.js';
import registerReadingRoutes from './readings/routes.js';
import registerReferralRoutes from './referrals/routes.js';
import registerRefundRoutes from './refunds/routes.js';
import registerSolarRoutes from './solar/routes.js';
import registerStoreRoutes from './store/routes.js';
import registerSwitchRoutes from './switches/routes.js';
import registerUsageRoutes from './usage/routes.js';
import registerWalletRoutes from './wallet/routes.js';

/** The Fastify plugins of every feature. Each takes the option `{ context }`. */
export const ALL_ROUTES = [
  registerAccountRoutes,
  registerAgentRoutes,
  registerAuthRoutes,
  registerChargingRoutes,
  registerChatRoutes,
  registerConfigRoutes,
  registerConsoleRoutes,
  registerConsumptionRoutes,
  registerContractRoutes,
  registerConversationRoutes,
  registerCustomerRoutes,
  registerDepositRoutes,
  registerDeviceLinkRoutes,
  registerDeviceRoutes,
  registerHealthRoutes,
  registerHeatingRoutes,
  registerHomeRoutes,
  registerImpactRoutes,
  registerInvoiceRoutes,
  registerLegalRoutes,
  registerLiveWattsRoutes,
  registerMeteringRoutes,
  registerPaymentRoutes,
  registerPerkRoutes,
  registerPhotoRoutes,
  registerPriceCapRoutes,
  registerPriceRoutes,
  registerReadingRoutes,
  registerReferralRoutes,
  registerRefundRoutes,
  registerSolarRoutes,
  registerStoreRoutes,
  registerSwitchRoutes,
  registerUsageRoutes,
  registerWalletRoutes,
  registerChatSocket,
  registerDeviceSocket,
  registerLiveWattsEvents,
  registerPriceEvents,
];
