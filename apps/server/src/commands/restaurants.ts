import { parseMenuCode } from '@menu/contract';
import { createDatabase } from '../database/database';
import { createLogger } from '../logger';
import { listRestaurants, setSuspension } from '../restaurants/operator-actions';
import { exitWithError, StartupError } from '../startup-error';

const USAGE = 'Usage: DATABASE_URL=... npm run -s restaurants -- list | suspend MENU_CODE | resume MENU_CODE';

async function runRestaurantsCommand([action, codeArgument = '']: string[]): Promise<void> {
  const { DATABASE_URL } = process.env;
  const menuCode = parseMenuCode(codeArgument);
  const isChange = (action === 'suspend' || action === 'resume') && menuCode !== undefined;
  if (!DATABASE_URL || !(isChange || action === 'list')) throw new StartupError(USAGE);

  const database = createDatabase({ DATABASE_URL, DATABASE_POOL_SIZE: 1 }, createLogger('warn'));
  if (isChange) await setSuspension(database, menuCode, action === 'suspend' ? new Date() : null);
  for (const restaurant of await listRestaurants(database, menuCode)) console.log(JSON.stringify(restaurant));
  await database.$client.end();
}

runRestaurantsCommand(process.argv.slice(2)).catch(exitWithError);
