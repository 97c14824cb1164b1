import { screen } from '@testing-library/react-native';
import {
  buildActiveCraving,
  buildCraving,
  buildSecondTarget,
  buildSlip,
  buildTarget,
  subtractDays,
} from '../../test/builders';
import { readStoredState } from '../../test/fakeServices';
import { renderApp } from '../../test/renderApp';
import { pickDateTime, pressButton, pressControl } from '../../test/userActions';

describe('undo', () => {
  test('restores the streak right after a slip', async () => {
    await renderApp({}, '/targets/soda');
    await pressButton('Log slip');
    await pressButton('Save');

    await pressButton('Undo');

    expect(screen.getByRole('timer')).toHaveTextContent('3d0h0m');
  });

  test('is not offered for a slip from an earlier visit', async () => {
    await renderApp({ slips: [buildSlip()] }, '/targets/soda');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('marks the slip’s craving as abandoned', async () => {
    const services = await renderApp({ activeCraving: buildActiveCraving({ elapsedSec: 90 }) });
    await pressButton('No, I slipped');
    await pressButton('Save');

    await pressButton('Undo');

    expect(await readStoredState(services)).toMatchObject({
      slips: [],
      cravings: [{ outcome: 'abandoned' }],
    });
  });
});

test('shows the streak that each slip ended, newest first', async () => {
  await renderApp(
    { slips: [buildSlip({ at: subtractDays(2.5) }), buildSlip({ at: subtractDays(0.5) })] },
    '/targets/soda',
  );

  expect(screen.getAllByText(/^After a streak/).map(({ props }) => props.children)).toEqual([
    'After a streak of 2d 0h',
    'After a streak of 12h 0m',
  ]);
});

describe('editing', () => {
  async function openSlip(secondTarget = buildSecondTarget()) {
    const services = await renderApp(
      {
        targets: [buildTarget(), secondTarget],
        slips: [buildSlip({ cravingId: 'craving' })],
        cravings: [buildCraving({ id: 'craving', outcome: 'slipped' })],
      },
      '/targets/soda',
    );
    await pressButton(/After a streak/);
    return services;
  }

  test('updates the streak when the time changes', async () => {
    await openSlip();

    await pickDateTime('When', subtractDays(2));
    await pressButton('Save');

    expect(screen.getByRole('timer')).toHaveTextContent('2d0h0m');
  });

  test('moves the slip together with its craving', async () => {
    const services = await openSlip();

    await pressControl('radio', /Cake/);
    await pressButton('Save');

    expect(await readStoredState(services)).toMatchObject({
      slips: [{ targetId: 'cake', cravingId: 'craving' }],
      cravings: [{ targetId: 'cake' }],
    });
  });

  test('refuses a target that started later, naming its start', async () => {
    await openSlip(buildSecondTarget({ startAt: subtractDays(0.5) }));

    await pressControl('radio', /Cake/);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Cake started on Jan 8, 2027, 10:00\sAM/);
  });

  test('restores the widget’s streak when the slip is deleted', async () => {
    const services = await openSlip();

    await pressButton('Delete slip');
    await pressButton('Delete');

    expect(services.writeWidgetSnapshot.mock.lastCall).toMatchObject([
      { streakStartAt: '2027-01-06T03:00:00.000Z' },
    ]);
  });
});
