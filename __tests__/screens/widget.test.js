import { screen } from '@testing-library/react-native';
import { buildActiveCraving, buildSecondTarget, buildTarget } from '../../test/builders';
import { createTestDependencies, readStoredState } from '../../test/fakeServices';
import { truncateChunk } from '../../test/faults';
import { launchApp, renderApp, restartApp } from '../../test/renderApp';
import { openLink, pressButton, pressControl, typeText } from '../../test/userActions';

const TARGETS = [buildTarget(), buildSecondTarget()];
const CAKE_LINK = 'sugartide://craving?targetId=cake';
const REASON_DRAFT = { href: '/reasons/new', values: { photoPath: null, caption: 'Summer hike' } };

describe('snapshot', () => {
  test('is written at startup', async () => {
    const services = await renderApp({ targets: TARGETS });

    expect(services.writeWidgetSnapshot.mock.calls[0]).toMatchObject([
      { targetName: 'Soda', savedTotal: 15 },
    ]);
  });

  test('follows the target chosen in Settings', async () => {
    const services = await renderApp({ targets: TARGETS }, '/settings');

    await pressControl('radio', /Cake/);

    expect(services.writeWidgetSnapshot.mock.lastCall).toMatchObject([
      { targetName: 'Cake', savedTotal: 12 },
    ]);
  });

  test('is removed by delete all', async () => {
    const services = await renderApp({}, '/settings');

    await pressButton('Delete all data');
    await typeText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete everything');

    expect(services.writeWidgetSnapshot).toHaveBeenLastCalledWith(null);
  });

  test('is left unchanged while data is unreadable', async () => {
    const { services } = await createTestDependencies();
    truncateChunk(services.keyValueStore, 'targets');

    await launchApp(services);

    expect(services.writeWidgetSnapshot).not.toHaveBeenCalled();
  });

  test('cannot fail the user’s save', async () => {
    const services = await renderApp({}, '/slips/new?targetId=soda');
    services.writeWidgetSnapshot.mockRejectedValue(new Error('App group is not available'));

    await pressButton('Save');

    expect(screen.getByRole('timer')).toHaveTextContent('0d0h0m');
  });
});

describe('"Craving now" link', () => {
  test('starts the timer for its target from a cold start', async () => {
    await renderApp({ targets: TARGETS }, CAKE_LINK);

    expect(screen.getByRole('heading', { name: '🍰 Cake' })).toBeVisible();
    expect(screen.getByLabelText('90 seconds left')).toBeVisible();
  });

  test('has Home behind the timer', async () => {
    await renderApp({ targets: TARGETS }, CAKE_LINK);

    expect(screen.getByText('Craving now', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('starts no craving before the disclaimer is accepted', async () => {
    const services = await renderApp(
      { targets: TARGETS, settings: { disclaimerAcceptedAt: null } },
      CAKE_LINK,
    );

    expect(screen.getByText('Welcome to Sugartide')).toBeVisible();
    expect((await readStoredState(services)).activeCraving).toBeNull();
  });

  test('offers to add a target when there is none', async () => {
    await renderApp({ targets: [] }, CAKE_LINK);

    expect(screen.getByRole('button', { name: 'Add your first target' })).toBeVisible();
  });

  test('asks for a target when its own was deleted', async () => {
    await renderApp({ targets: TARGETS }, 'sugartide://craving?targetId=deleted');

    expect(screen.getByText('What are you craving?')).toBeVisible();
  });

  test('resumes a running craving in a single timer', async () => {
    await renderApp(
      { targets: TARGETS, activeCraving: buildActiveCraving({ elapsedSec: 40 }) },
      CAKE_LINK,
    );

    expect(
      screen.getAllByLabelText('50 seconds left', { includeHiddenElements: true }),
    ).toHaveLength(1);
  });

  test('keeps a stored photo form from covering the timer', async () => {
    await renderApp({ targets: TARGETS, photoDraft: REASON_DRAFT }, CAKE_LINK);

    expect(screen.getByLabelText('90 seconds left')).toBeVisible();
  });

  test('leaves a stored photo form for the next launch', async () => {
    const services = await renderApp({ targets: TARGETS, photoDraft: REASON_DRAFT }, CAKE_LINK);

    await restartApp(services);

    expect(screen.getByDisplayValue('Summer hike')).toBeVisible();
  });

  test('starts a new timer over the previous craving’s celebration', async () => {
    await renderApp({ targets: TARGETS, activeCraving: buildActiveCraving({ elapsedSec: 90 }) });
    await pressButton('Yes, it passed');

    await openLink('/craving?targetId=cake');

    expect(screen.getByLabelText('90 seconds left')).toBeVisible();
  });
});
