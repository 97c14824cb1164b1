import { screen } from '@testing-library/react-native';
import { buildSkip, buildTarget, subtractDays } from '../../test/builders';
import { renderApp, restartApp } from '../../test/renderApp';
import { advanceTime, pressButton, pressControl, suspendApp } from '../../test/userActions';

const ALMOST_ONE_DAY_AGO = '2027-01-07T22:00:30.000-05:00';

describe('streak', () => {
  test('changes at the streak’s own minute boundary', async () => {
    await renderApp({ targets: [buildTarget({ startAt: '2027-01-08T21:59:20.000-05:00' })] });

    await advanceTime(19_999);
    expect(screen.getByRole('timer')).toHaveTextContent('0d0h0m');
    await advanceTime(1);
    expect(screen.getByRole('timer')).toHaveTextContent('0d0h1m');
  });

  test('updates on return to the foreground', async () => {
    await renderApp();

    await suspendApp(7_200_000);

    expect(screen.getByRole('timer')).toHaveTextContent('3d2h0m');
  });
});

test('includes stored skips in the savings', async () => {
  await renderApp({ skips: [buildSkip({ amount: 3 })] });

  expect(screen.getByText('$18.00 saved')).toBeVisible();
});

describe('badge celebration', () => {
  test('appears when a milestone passes while Home is open', async () => {
    await renderApp({ targets: [buildTarget({ startAt: ALMOST_ONE_DAY_AGO })] });

    await advanceTime(30_000);

    expect(screen.getByText('Soda: 1 day')).toBeVisible();
  });

  test('is not rendered during Craving Surf', async () => {
    await renderApp({ targets: [buildTarget({ startAt: ALMOST_ONE_DAY_AGO })] });
    await pressButton('Craving now');

    await advanceTime(31_000);

    expect(screen.queryByText('New badge earned', { includeHiddenElements: true })).toBeNull();
  });

  test('covers every badge earned while the app was closed', async () => {
    await renderApp({ targets: [buildTarget({ startAt: subtractDays(115) })] });

    expect(screen.getByText('7 new badges earned')).toBeVisible();
  });

  test('can be dismissed', async () => {
    await renderApp();

    await pressButton('Dismiss');

    expect(screen.queryByText('2 new badges earned')).toBeNull();
  });

  test('does not repeat after a restart', async () => {
    await restartApp(await renderApp());

    expect(screen.queryByText('2 new badges earned')).toBeNull();
  });
});

describe('archive', () => {
  test('hides an archived target from Home', async () => {
    await renderApp({}, '/targets/soda');

    await pressControl('switch', /Archived/);
    await pressButton('Back');

    expect(screen.queryByText('$15.00 saved')).toBeNull();
    expect(screen.getByRole('button', { name: 'Archived targets (1)' })).toBeVisible();
  });

  test('returns an unarchived target to Home', async () => {
    await renderApp({ targets: [buildTarget({ archived: true })] });
    await pressButton('Archived targets (1)');
    await pressButton(/Soda/);

    await pressControl('switch', /Archived/);
    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByText('$15.00 saved')).toBeVisible();
  });
});
