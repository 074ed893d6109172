import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ENCRYPTION_KEY_NAME } from '../../src/storage/open-database';
import { createTestDevice, pressButton } from '../harness';
import { findDishRow, reopenMenuOffline, restartOffline } from './menu-steps';

describe.each(['device-database-v1.sql'])('the data of %s', (fileName) => {
  /** A device with the fixture's database, at the time when the fixture was recorded. */
  async function restoreDevice() {
    const device = await createTestDevice({ isFreshInstall: true });
    device.keychain.set(ENCRYPTION_KEY_NAME, 'ab');
    const connection = await device.databaseFile.openConnection('ab');
    device.databaseFile.database.exec(readFileSync(path.join(__dirname, '../fixtures', fileName), 'utf8'));
    const [menuRow] = await connection.executeStatement('SELECT confirmed_at FROM menus');
    device.clockOffsetMs = menuRow.confirmed_at - Date.now();
    return device;
  }

  test('opens with every profile item', async () => {
    await restartOffline(await restoreDevice());

    await pressButton('Profile');

    for (const expectedText of ['Peanuts', 'Mia', 'Vegetarian', 'Kiwi'])
      expect(screen.getByText(expectedText)).toBeVisible();
  });

  test.each([
    ['Tomato salad', 'Compatible'],
    ['Grilled chicken', 'Incompatible'],
    ['Soup of the day', 'Incompatible, .*staff confirmed'],
  ])('rates %s as "%s" offline', async (name, expectedStatus) => {
    await reopenMenuOffline(await restoreDevice());

    expect(await findDishRow(name, expectedStatus)).toBeOnTheScreen();
  });
});
