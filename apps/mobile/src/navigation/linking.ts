import { parseMenuUrl } from '@menu/contract';
import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from './routes';

/** `/m/<code>` is the only path that opens a screen. Home is always below it in the stack. */
export function createLinkingOptions(apiUrl: string): LinkingOptions<Routes> {
  return {
    prefixes: [apiUrl, 'allergymenu://'],
    config: { initialRouteName: 'Home', screens: { Home: '', Menu: 'm/:menuId' } },
    getStateFromPath(path) {
      const menuId = parseMenuUrl(`${apiUrl}/${path.replace(/^\//, '')}`, apiUrl);
      return menuId ? { routes: [{ name: 'Home' }, { name: 'Menu', params: { menuId } }] } : undefined;
    },
  };
}
