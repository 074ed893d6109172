import { errorResponseSchema, menuParamsSchema, menuQuerySchema, menuResponseSchema } from '@menu/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { AppInstance } from '../http/app-instance';
import { createMenuLookup } from './menu-lookup';
import { MenuResponseCache, type MenuVariant, type SerialisedMenu } from './menu-response-cache';

function negotiateEncoding(request: FastifyRequest): MenuVariant['encoding'] {
  return new Negotiator(request).encoding(['gzip']) ? 'gzip' : 'identity';
}

function sendMenu(
  reply: FastifyReply,
  menu: SerialisedMenu,
  encoding: MenuVariant['encoding'],
): FastifyReply {
  reply.headers({ etag: `W/"${menu.etag}"`, 'cache-control': 'public, no-cache', vary: 'accept-encoding' });
  if (reply.request.headers['if-none-match']?.includes(`"${menu.etag}"`)) return reply.status(304).send();
  if (encoding === 'gzip') reply.header('content-encoding', encoding);
  return reply.type('application/json; charset=utf-8').send(menu.body);
}

export function registerMenuRoutes(app: AppInstance, context: ServerContext): void {
  const findMenu = createMenuLookup(context);
  const cache = new MenuResponseCache(context);

  app.get(
    '/menus/by-code/:qrCode',
    {
      config: { access: 'public' },
      schema: {
        summary: 'A published menu with its facts and translations, identical for every diner',
        params: menuParamsSchema,
        querystring: menuQuerySchema,
        response: { 200: menuResponseSchema, 404: errorResponseSchema },
      },
    },
    async (request, reply) => {
      const encoding = negotiateEncoding(request);
      const metadata = await findMenu(request, request.params.qrCode);
      const menu =
        metadata && (await cache.getResponse({ metadata, language: request.query.language, encoding }));
      if (!menu) throw new ApiError(404, 'menu_not_found', 'qrCode matches no published menu');
      return sendMenu(reply, menu, encoding);
    },
  );
}
