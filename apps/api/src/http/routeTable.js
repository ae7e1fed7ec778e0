import { authRoutes } from '../features/auth/routes.js';
import { bankRoutes } from '../features/banks/routes.js';
import { billRoutes } from '../features/bills/routes.js';
import { closingRoutes } from '../features/closing/routes.js';
import { limitRequestRoutes } from '../features/limitRequests/routes.js';
import { notificationRoutes } from '../features/notifications/routes.js';
import { overviewRoutes } from '../features/overview/routes.js';
import { payeeRoutes } from '../features/payees/routes.js';
import { priceRoutes } from '../features/prices/routes.js';
import { requestRoutes } from '../features/requests/routes.js';
import { statementRoutes } from '../features/statements/routes.js';
import { crashRoute } from '../features/status/crashes.js';
import { supportRoutes } from '../features/support/routes.js';
import { tradeRoutes } from '../features/trades/routes.js';
import { transactionRoutes } from '../features/transactions/routes.js';
import { userRoutes } from '../features/users/routes.js';
import { walletRoutes } from '../features/wallets/routes.js';

/** The app's routes under /api. Express tries them in order, so the sale comes first. */
export const appRoutes = [
    ...tradeRoutes,
    ...transactionRoutes,
    ...priceRoutes,
    ...notificationRoutes,
    ...overviewRoutes,
    ...walletRoutes,
    ...bankRoutes,
    ...authRoutes,
    ...userRoutes,
    ...requestRoutes,
    ...billRoutes,
    ...supportRoutes,
    ...payeeRoutes,
    ...statementRoutes,
    ...closingRoutes,
    ...limitRequestRoutes,
    crashRoute,
];
