import { screen } from '@testing-library/react-native';
import { readStoredState } from '../../test/fakeServices';
import { renderApp } from '../../test/renderApp';
import { advanceTime, pressButton } from '../../test/userActions';

async function leaveTimerAfter20Seconds() {
  const services = await renderApp();
  await pressButton('Craving now');
  await advanceTime(20_000);
  await pressButton('Close');
  await pressButton('Leave');
  return services;
}

test('stores the craving as abandoned', async () => {
  const services = await leaveTimerAfter20Seconds();

  expect(await readStoredState(services)).toMatchObject({
    cravings: [{ outcome: 'abandoned', durationSec: 20 }],
    activeCraving: null,
  });
});

test('leaves the ridden-out count unchanged', async () => {
  await leaveTimerAfter20Seconds();

  await pressButton('Done');

  expect(screen.getByText('0 cravings ridden out')).toBeVisible();
});
