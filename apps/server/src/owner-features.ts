import type { ServerContext } from './context';
import type { AppInstance } from './http/app-instance';
import { registerDraftRoutes } from './menu-editor/draft-routes';
import { registerImportRoutes } from './menu-editor/import-routes';
import { registerPrintRoutes } from './print/routes';
import { registerEmailConfirmationRoutes } from './restaurants/email-confirmation-routes';
import { registerRestaurantRoutes } from './restaurants/routes';
import { registerInvitationPageRoutes } from './staff/invitation-page-routes';
import { registerStaffRoutes } from './staff/routes';

export async function registerOwnerFeatures(app: AppInstance, context: ServerContext): Promise<void> {
  registerEmailConfirmationRoutes(app, context);
  registerRestaurantRoutes(app, context);
  registerStaffRoutes(app, context);
  registerInvitationPageRoutes(app, context);
  registerDraftRoutes(app, context);
  registerPrintRoutes(app, context);
  await app.register(async (importApp: AppInstance) => registerImportRoutes(importApp, context));
}
