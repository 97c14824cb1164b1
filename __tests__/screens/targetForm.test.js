import { screen } from '@testing-library/react-native';
import {
  buildSlip,
  buildTarget,
  GERMAN_LOCALE,
  subtractDays,
  US_LOCALE,
} from '../../test/builders';
import { createTestDependencies, readStoredState } from '../../test/fakeServices';
import { failStorageWrites } from '../../test/faults';
import { launchApp, renderApp } from '../../test/renderApp';
import {
  advanceTime,
  pickDateTime,
  pressButton,
  pressControl,
  typeText,
} from '../../test/userActions';

async function fillNewTarget(locale = US_LOCALE) {
  const { services } = await createTestDependencies({ targets: [] }, { getLocale: () => locale });
  await launchApp(services, '/targets/new');
  await typeText('Name', 'Soda');
  await typeText('Price of one', '2.50');
  return services;
}

describe('Add Target', () => {
  test.each([US_LOCALE, GERMAN_LOCALE])(
    'stores the price "2,50" as 2.5 in $languageTag',
    async (locale) => {
      const services = await fillNewTarget(locale);

      await typeText('Price of one', '2,50');
      await pressButton('Save');

      expect((await readStoredState(services)).targets).toMatchObject([{ unitPrice: 2.5 }]);
    },
  );

  test('shows a message beside a bad price and keeps the text', async () => {
    await fillNewTarget();

    await typeText('Price of one', '2.5.0');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use digits and one decimal mark, like 2.50.',
    );
    expect(screen.getByLabelText('Price of one')).toHaveDisplayValue('2.5.0');
  });

  test('clears a field’s message when the field changes', async () => {
    await fillNewTarget();
    await typeText('Name', '');
    await pressButton('Save');

    await typeText('Name', 'S');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('rejects a start in the future', async () => {
    await fillNewTarget();

    await pickDateTime('Start', subtractDays(-1));
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Pick a time that isn’t in the future.');
  });

  test('reports a failed save and keeps the input', async () => {
    failStorageWrites(await fillNewTarget());

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/didn’t save/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Soda');
  });

  test('saves on a retry after a failed save', async () => {
    const services = await fillNewTarget();
    const storageFailure = failStorageWrites(services);
    await pressButton('Save');
    storageFailure.mockRestore();

    await pressButton('Save');

    expect((await readStoredState(services)).targets).toMatchObject([{ name: 'Soda' }]);
  });

  test('creates one target on a double tap', async () => {
    const services = await fillNewTarget();
    const { multiSet } = services.keyValueStore;
    services.keyValueStore.multiSet = async (entries) => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      await multiSet(entries);
    };

    await pressButton('Save');
    await pressButton('Save');
    await advanceTime(1000);

    expect((await readStoredState(services)).targets).toHaveLength(1);
  });

  test('stores a typed emoji', async () => {
    const services = await fillNewTarget();

    await pressControl('radio', 'Other…');
    await typeText('Your own emoji', '👩🏽‍🍳');
    await pressButton('Save');

    expect((await readStoredState(services)).targets).toMatchObject([{ emoji: '👩🏽‍🍳' }]);
  });

  test('stores a currency found by country', async () => {
    const services = await fillNewTarget();

    await pressButton('Currency: USD');
    await typeText('Search by code or country', 'japan');
    await pressControl('radio', /JPY/);
    await pressButton('Save');

    expect((await readStoredState(services)).targets).toMatchObject([{ currency: 'JPY' }]);
  });

  test('keeps the input when discarding is declined', async () => {
    await fillNewTarget();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Soda');
  });

  test('closes when discarding is confirmed', async () => {
    await fillNewTarget();

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Add your first target' })).toBeVisible();
  });
});

describe('Edit Target', () => {
  test('shows the new name on Home', async () => {
    await renderApp({}, '/targets/soda');
    await pressButton('Edit target');

    await typeText('Name', '  Cola ');
    await pressButton('Save');

    expect(screen.getByText('Cola')).toBeVisible();
  });

  test('keeps the original instant when the picker returns the same minute', async () => {
    const startAt = '2027-01-05T09:30:45.123+13:00';
    const services = await renderApp({ targets: [buildTarget({ startAt })] }, '/targets/soda/edit');

    await pickDateTime('Start', '2027-01-05T09:30:00.000+13:00');
    await pressButton('Save');

    expect((await readStoredState(services)).targets).toMatchObject([{ startAt }]);
  });

  test('names the earliest slip when the start is moved after it', async () => {
    await renderApp({ slips: [buildSlip({ at: subtractDays(2) })] }, '/targets/soda/edit');

    await pickDateTime('Start', subtractDays(1));
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/first slip, on Jan 6, 2027, 10:00\sPM/);
  });

  test('celebrates only new milestones after the start is moved back', async () => {
    await renderApp();
    await pressButton('Dismiss');
    await pressButton(/Soda/);
    await pressButton('Edit target');

    await pickDateTime('Start', subtractDays(8));
    await pressButton('Save');

    expect(screen.getByText('Soda: 7 days')).toBeVisible();
  });

  test('keeps the target when deletion is cancelled', async () => {
    const services = await renderApp({}, '/targets/soda/edit');

    await pressButton('Delete target');
    await pressButton('Cancel');

    expect((await readStoredState(services)).targets).toHaveLength(1);
  });
});
