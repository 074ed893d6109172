/** Generated codes omit the characters that are confused in print: 0, 1, I, L and O. */
export const MENU_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const GENERATED_MENU_CODE_LENGTH = 7;

const MAX_INPUT_LENGTH = 2048;
const MENU_CODE_PATTERN = /^[A-Z0-9]{4,12}$/;
const MENU_URL_SUFFIX_PATTERN = /^([A-Za-z0-9]+)\/?(?:[?#].*)?$/;

function buildMenuUrlPrefix(publicUrl: string): string {
  return `${publicUrl.replace(/\/$/, '')}/m/`;
}

/** Builds the text of a menu's QR code, which is also its app link. */
export function buildMenuUrl(publicUrl: string, menuCode: string): string {
  return buildMenuUrlPrefix(publicUrl) + menuCode;
}

/** Parses a typed code, ignoring case, character width, spaces and hyphens. */
export function parseMenuCode(text: string): string | undefined {
  if (text.length > MAX_INPUT_LENGTH) return undefined;
  const menuCode = text.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();
  return MENU_CODE_PATTERN.test(menuCode) ? menuCode : undefined;
}

/**
 * Returns the code in a scanned QR text or an app link. Only URLs under `publicUrl` are accepted: the same
 * path on another host, or a bare word, would otherwise open an unrelated restaurant's menu.
 */
export function parseMenuUrl(text: string, publicUrl: string): string | undefined {
  if (text.length > MAX_INPUT_LENGTH) return undefined;
  const url = text.trim();
  const prefix = buildMenuUrlPrefix(publicUrl);
  if (url.slice(0, prefix.length).toLowerCase() !== prefix.toLowerCase()) return undefined;
  const pathSegment = MENU_URL_SUFFIX_PATTERN.exec(url.slice(prefix.length))?.[1];
  return pathSegment === undefined ? undefined : parseMenuCode(pathSegment);
}

/** Parses manual entry, which is either a typed code or a pasted menu URL. */
export function parseMenuCodeOrUrl(text: string, publicUrl: string): string | undefined {
  return parseMenuUrl(text, publicUrl) ?? parseMenuCode(text);
}
