import { logSlip } from '../../actions/slips';
import { buildActiveCraving, buildTarget, subtractDays } from '../../test/builders';
import { createTestDependencies } from '../../test/fakeServices';

describe('logSlip', () => {
  test('stores a slip picked in the start’s own minute at startAt', async () => {
    const startAt = '2027-01-05T09:30:45.000-05:00';
    const dependencies = await createTestDependencies({ targets: [buildTarget({ startAt })] });

    await logSlip(dependencies, {
      targetId: 'soda',
      at: '2027-01-05T09:30:00.000-05:00',
      note: '',
    });

    expect(dependencies.store.getState().slips).toMatchObject([{ at: startAt }]);
  });

  test('stores a slip and its craving in one commit', async () => {
    const dependencies = await createTestDependencies({
      activeCraving: buildActiveCraving({ elapsedSec: 90 }),
    });
    const publishedStates = [];
    dependencies.store.subscribe(() => publishedStates.push(dependencies.store.getState()));

    await logSlip(
      dependencies,
      { targetId: 'soda', at: subtractDays(0), note: '' },
      'active-craving',
    );

    expect(publishedStates).toMatchObject([
      {
        slips: [{ cravingId: 'active-craving' }],
        cravings: [{ outcome: 'slipped' }],
        activeCraving: null,
      },
    ]);
  });
});
