import { screen } from '@testing-library/react-native';
import { subtractDays } from '../../test/builders';
import { readStoredState } from '../../test/fakeServices';
import { launchApp, restartApp } from '../../test/renderApp';
import { pickDateTime, pressButton, typeText } from '../../test/userActions';

async function addSodaOnFreshInstall() {
  const services = await launchApp();
  await pressButton('I understand');
  await typeText('Name', 'Soda');
  await typeText('Price of one', '2.50');
  await typeText('How many a day', '2');
  await pickDateTime('Start', subtractDays(3));
  await pressButton('Save');
  return services;
}

test('shows a 3-day streak and savings of 15.00 on Home', async () => {
  await addSodaOnFreshInstall();

  expect(screen.getByRole('timer')).toHaveTextContent('3d0h0m');
  expect(screen.getByText('$15.00 saved')).toBeVisible();
});

test('awards the 1-day and 3-day badges in one celebration', async () => {
  const services = await addSodaOnFreshInstall();

  expect(screen.getByText('Soda: 1 day, 3 days')).toBeVisible();
  expect((await readStoredState(services)).badges).toMatchObject([
    { milestoneDays: 1 },
    { milestoneDays: 3 },
  ]);
});

test('shows the target again after a restart', async () => {
  const services = await addSodaOnFreshInstall();

  await restartApp(services);

  expect(screen.getByText('$15.00 saved')).toBeVisible();
});
