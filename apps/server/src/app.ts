import formBody from '@fastify/formbody';
import swagger from '@fastify/swagger';
import fastify, { type FastifyBaseLogger } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { registerAccessControl } from './accounts/access-control';
import { registerAccountFeatures } from './account-features';
import { registerAnalysisRoutes } from './analysis/routes';
import { registerAssociationRoutes } from './app-links/association-routes';
import { registerMenuPageRoute } from './app-links/menu-page-route';
import type { ServerContext } from './context';
import type { AppInstance } from './http/app-instance';
import { handleError, handleUnknownRoute } from './http/error-handler';
import { registerInputGuard } from './http/input-guard';
import { registerJsonBodyParser } from './http/json-body';
import { RequestLogController } from './http/request-log';
import { registerSecurityHeaders } from './http/security-headers';
import { registerMenuRoutes } from './menus/routes';
import { registerOcrRoutes } from './ocr/routes';
import { registerRequestMetrics } from './operation/metrics';
import { registerOperationRoutes } from './operation/routes';
import { registerOwnerFeatures } from './owner-features';

const BODY_LIMIT_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

export interface ServerOptions {
  /** Runs before any hook or route is registered, and outside access control. */
  registerPlugins?: (app: AppInstance) => Promise<void> | void;
}

export async function buildServer(context: ServerContext, options: ServerOptions = {}): Promise<AppInstance> {
  const logger: FastifyBaseLogger = context.logger;
  const app = fastify({
    loggerInstance: logger,
    logController: new RequestLogController(),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: context.settings.TRUSTED_PROXIES ?? false,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  // Otherwise a connection that is busy when the server closes stays open for the whole keep-alive timeout.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });

  await options.registerPlugins?.(app);
  registerRequestMetrics(app, context.metrics);
  registerInputGuard(app);
  registerSecurityHeaders(app);
  registerJsonBodyParser(app);
  await app.register(formBody);
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Allergy Dietary Menu Assistant API', version: '1' } },
    transform: jsonSchemaTransform,
  });

  await app.register(async (api: AppInstance) => {
    await registerAccessControl(api, context);
    registerOperationRoutes(api, context);
    registerAssociationRoutes(api, context);
    registerMenuPageRoute(api, context);
    registerMenuRoutes(api, context);
    registerAnalysisRoutes(api, context);
    await api.register(registerOcrRoutes, { context });
    await registerAccountFeatures(api, context);
    await registerOwnerFeatures(api, context);
  });
  return app;
}
