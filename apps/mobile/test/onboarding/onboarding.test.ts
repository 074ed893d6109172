import { screen } from '@testing-library/react-native';
import { getHeaderTitle, navigateBack, pressButton, renderApp } from '../harness';

test('a fresh install starts at Onboarding', async () => {
  await renderApp({ isFreshInstall: true });

  expect(await screen.findByRole('button', { name: 'Continue as guest' })).toBeVisible();
});

test('back returns to the previous screen', async () => {
  await renderApp();
  await pressButton('Profile');
  await navigateBack();

  expect(getHeaderTitle()).toBe('Home');
});
