import { screen } from '@testing-library/react-native';
import { buildSlip, GERMAN_LOCALE, US_LOCALE } from '../../test/builders';
import { createFakeServices, createTestDependencies } from '../../test/fakeServices';
import { failStorageWrites, truncateChunk } from '../../test/faults';
import { launchApp, renderApp } from '../../test/renderApp';
import { pressButton, suspendApp } from '../../test/userActions';

describe('first launch', () => {
  test('opens Add Target in the device’s currency', async () => {
    await launchApp(createFakeServices({ getLocale: () => GERMAN_LOCALE }));

    await pressButton('I understand');

    expect(screen.getByRole('button', { name: 'Currency: EUR' })).toBeVisible();
  });

  test('shows the empty Home when Add Target is closed', async () => {
    await launchApp();
    await pressButton('I understand');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Add your first target' })).toBeVisible();
  });

  test('stays on the disclaimer when accepting it cannot be saved', async () => {
    failStorageWrites(await launchApp());

    await pressButton('I understand');

    expect(screen.getByRole('alert')).toHaveTextContent(/didn’t save/);
  });

  test.each(['/craving?targetId=soda', '/targets/new'])(
    'shows the disclaimer for the link %s',
    async (url) => {
      await launchApp(createFakeServices(), url);

      expect(screen.getByText(/not medical advice/)).toBeVisible();
    },
  );
});

describe('unreadable data', () => {
  test('reports a truncated value and writes nothing', async () => {
    const { services } = await createTestDependencies({ slips: [buildSlip()] });
    truncateChunk(services.keyValueStore, 'slips');
    const expectedValues = new Map(services.keyValueStore.values);

    await launchApp(services);
    await pressButton('Try again');

    expect(screen.getByText('Your records couldn’t be read')).toBeVisible();
    expect(services.keyValueStore.values).toEqual(expectedValues);
  });

  test('opens Home when a retry succeeds', async () => {
    const { services } = await createTestDependencies();
    jest.spyOn(services.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
    await launchApp(services);

    await pressButton('Try again');

    expect(screen.getByText('$15.00 saved')).toBeVisible();
  });

  test('asks for an update when the data has a newer formatVersion', async () => {
    const { services } = await createTestDependencies();
    services.keyValueStore.values.set('sugartide:manifest', '{"formatVersion":2}');

    await launchApp(services);

    expect(screen.getByText('Your records need a newer Sugartide')).toBeVisible();
  });
});

test.each([
  '/no/such/route',
  '/targets/deleted',
  '/targets/deleted/edit',
  '/slips/new?targetId=deleted',
  '/cravings/deleted',
])('offers a way to Home from the invalid link %s', async (url) => {
  await renderApp({}, url);

  await pressButton('Go to Home');

  expect(screen.getByRole('button', { name: 'Craving now' })).toBeVisible();
});

test('recovers from a rendering error on retry', async () => {
  console.error.mockImplementation(() => {});
  const getLocale = jest.fn(() => ({ ...US_LOCALE, languageTag: 'invalid tag' }));
  await launchApp((await createTestDependencies({}, { getLocale })).services);
  getLocale.mockReturnValue(US_LOCALE);
  await suspendApp(0);

  await pressButton('Try again');

  expect(screen.getByText('$15.00 saved')).toBeVisible();
});
