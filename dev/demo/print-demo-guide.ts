import { buildMenuUrl } from '@menu/contract';
import QRCode from 'qrcode';
import { SOLE } from './restaurants/sole';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './seed-demo-accounts';
import { DEMO_RESTAURANTS } from './seed-demo-data';

export async function printDemoGuide(
  publicUrl: string,
  otherAddresses: Record<string, string> = {},
): Promise<void> {
  const rows = {
    API: publicUrl,
    ...otherAddresses,
    'Menu codes': DEMO_RESTAURANTS.map(({ menuCode, menuLanguage }) => `${menuCode} (${menuLanguage})`).join(
      ', ',
    ),
    Accounts: DEMO_ACCOUNTS.map(({ email }) => email).join(', '),
    Password: DEMO_PASSWORD,
  };
  const menuUrl = buildMenuUrl(publicUrl, SOLE.menuCode);
  console.log(`\n${SOLE.name}: ${menuUrl}`);
  console.log(await QRCode.toString(menuUrl, { type: 'terminal', small: true }));
  for (const [label, value] of Object.entries(rows)) console.log(`${label.padEnd(17)}${value}`);
  console.log();
}
