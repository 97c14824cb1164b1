import { screen } from '@testing-library/react-native';
import { readStoredState } from '../../test/fakeServices';
import { failStorageWrites } from '../../test/faults';
import { renderApp } from '../../test/renderApp';
import { advanceTime, pressButton, pressControl } from '../../test/userActions';

let services;
let writeSpy;

beforeEach(async () => {
  services = await renderApp();
  writeSpy = failStorageWrites(services);
  await pressButton('Craving now');
});

test('runs the timer although its start cannot be saved', async () => {
  await advanceTime(20_000);

  expect(screen.getByLabelText('70 seconds left')).toBeVisible();
});

test('says that the craving is not saved', () => {
  expect(screen.getByRole('alert')).toHaveTextContent(/isn’t saved yet/);
});

test('keeps the timer running across the reason card form', async () => {
  await pressControl('link', /Add a reason card/);
  await advanceTime(20_000);

  await pressButton('Close');

  expect(screen.getByLabelText('70 seconds left')).toBeVisible();
});

test('records the whole craving after a successful retry', async () => {
  await advanceTime(90_000);
  writeSpy.mockRestore();

  await pressButton('Try again');
  await pressButton('Yes, it passed');

  expect((await readStoredState(services)).cravings).toMatchObject([
    { outcome: 'riddenOut', durationSec: 90 },
  ]);
});

test('closes without a confirmation', async () => {
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Craving now' })).toBeVisible();
});
