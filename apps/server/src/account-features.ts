import { registerAccountRoutes } from './accounts/account-routes';
import { registerPasswordResetRoutes } from './accounts/password-reset-routes';
import { registerSessionRoutes } from './accounts/session-routes';
import type { ServerContext } from './context';
import type { AppInstance } from './http/app-instance';
import { registerDinerLoyaltyRoutes } from './loyalty/diner-routes';
import { registerTillRoutes } from './loyalty/till-routes';
import { registerProfileRoutes } from './profile/routes';

export async function registerAccountFeatures(app: AppInstance, context: ServerContext): Promise<void> {
  registerSessionRoutes(app, context);
  registerPasswordResetRoutes(app, context);
  registerAccountRoutes(app, context);
  registerProfileRoutes(app, context);
  registerDinerLoyaltyRoutes(app, context);
  registerTillRoutes(app, context);
}
