import { screen } from '@testing-library/react-native';
import { readStoredState } from '../../test/fakeServices';
import { renderApp } from '../../test/renderApp';
import { pressButton } from '../../test/userActions';

async function logSlipNow() {
  const services = await renderApp();
  await pressButton(/Soda/);
  await pressButton('Log slip');
  await pressButton('Save');
  return services;
}

test('resets the current streak to 0d 0h 0m', async () => {
  await logSlipNow();

  expect(screen.getByRole('timer')).toHaveTextContent('0d0h0m');
});

test('keeps the longest streak of 3 days', async () => {
  await logSlipNow();

  expect(screen.getByLabelText('Longest streak: 3d 0h')).toBeVisible();
});

test('keeps both badges', async () => {
  const services = await logSlipNow();

  expect((await readStoredState(services)).badges).toMatchObject([
    { milestoneDays: 1 },
    { milestoneDays: 3 },
  ]);
});
