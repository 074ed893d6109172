import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import { buildMenuResponse } from './build-menu-response';
import {
  findPublishedMenu,
  findStoredResponse,
  storeResponse,
  type MenuMetadata,
  type StoredResponseKey,
} from './queries';
import { RESPONSE_FORMAT_VERSION } from './response-format-version';

const MAX_CONCURRENT_BUILDS = 4;
const ENTRY_OVERHEAD_BYTES = 1024;

const compressBuffer = promisify(gzip);
const decompressBuffer = promisify(gunzip);

export interface MenuVariant {
  metadata: MenuMetadata;
  language: string | undefined;
  encoding: 'gzip' | 'identity';
}

export interface SerialisedMenu {
  /** A hash of the uncompressed body, without quotes. */
  etag: string;
  body: Buffer;
}

function buildCacheKey(
  analyserVersion: string,
  { metadata, language }: Omit<MenuVariant, 'encoding'>,
): string {
  const metadataValues = Object.values({ ...metadata, publishedAt: metadata.publishedAt.getTime() });
  // No stored text contains the separator.
  return [RESPONSE_FORMAT_VERSION, analyserVersion, language, ...metadataValues].join('\0');
}

export function buildStoredResponseKey(
  analyserVersion: string,
  variant: Omit<MenuVariant, 'encoding'>,
): StoredResponseKey {
  return {
    menuId: variant.metadata.menuId,
    language: variant.language ?? '',
    cacheKey: hash('sha256', buildCacheKey(analyserVersion, variant)),
  };
}

/**
 * Serialised menu responses, from memory, else from PostgreSQL, else built. Concurrent requests for one
 * variant share that work. A key covers every input of its response, so no entry needs invalidation.
 */
export class MenuResponseCache {
  private readonly limitBuilds = pLimit(MAX_CONCURRENT_BUILDS);
  private readonly entries: LRUCache<string, SerialisedMenu, MenuVariant>;

  constructor(private readonly context: Pick<ServerContext, 'settings' | 'database' | 'models' | 'logger'>) {
    this.entries = new LRUCache<string, SerialisedMenu, MenuVariant>({
      maxSize: context.settings.MENU_CACHE_MEGABYTES * 1024 * 1024,
      sizeCalculation: ({ body }) => body.length + ENTRY_OVERHEAD_BYTES,
      // Requests that wait for an entry must receive it even if it is evicted while it loads.
      ignoreFetchAbort: true,
      fetchMethod: (_key, _staleEntry, { context: variant }) => this.loadVariant(variant),
    });
  }

  /** Resolves to undefined if the menu was deleted after its metadata was read. */
  getResponse(variant: MenuVariant): Promise<SerialisedMenu | undefined> {
    return this.entries.fetch(variant.encoding + buildCacheKey(this.context.models.version, variant), {
      context: variant,
    });
  }

  private async loadVariant(variant: MenuVariant): Promise<SerialisedMenu | undefined> {
    const compressedMenu = await this.loadCompressedMenu(variant);
    if (!compressedMenu || variant.encoding === 'gzip') return compressedMenu;
    return { etag: compressedMenu.etag, body: await decompressBuffer(compressedMenu.body) };
  }

  private async loadCompressedMenu(variant: MenuVariant): Promise<SerialisedMenu | undefined> {
    const { database, logger, models } = this.context;
    const rowKey = buildStoredResponseKey(models.version, variant);
    const storedResponse = await findStoredResponse(database, rowKey);
    if (storedResponse) return { etag: storedResponse.etag, body: storedResponse.gzipBody };

    const menu = await this.limitBuilds(() => this.buildCompressedMenu(variant));
    if (!menu) return undefined;
    await storeResponse(database, { ...rowKey, etag: menu.etag, gzipBody: menu.body }).catch(
      (error: unknown) => logger.warn({ err: error }, 'menu response not stored'),
    );
    return menu;
  }

  private async buildCompressedMenu({
    metadata,
    language,
  }: MenuVariant): Promise<SerialisedMenu | undefined> {
    const menu = await findPublishedMenu(this.context.database, metadata);
    if (!menu) return undefined;
    const json = JSON.stringify(await buildMenuResponse(this.context.models, menu, language));
    return {
      etag: hash('sha256', json, 'base64url'),
      body: await compressBuffer(json, { level: constants.Z_BEST_COMPRESSION }),
    };
  }
}
