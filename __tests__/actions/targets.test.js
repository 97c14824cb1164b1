import { deleteTarget, editTarget } from '../../actions/targets';
import {
  buildActiveCraving,
  buildBadge,
  buildCraving,
  buildSecondTarget,
  buildSkip,
  buildSlip,
  buildState,
  buildTarget,
  subtractDays,
} from '../../test/builders';
import { createTestDependencies } from '../../test/fakeServices';

function buildTargetInput(overrides) {
  return { ...buildTarget(), unitPrice: '2.50', unitsPerDay: '2', ...overrides };
}

test('editTarget accepts an unchanged start that lies ahead of the device clock', async () => {
  const startAt = subtractDays(-1);
  const dependencies = await createTestDependencies({ targets: [buildTarget({ startAt })] });

  await editTarget(dependencies, 'soda', buildTargetInput({ name: 'Cola', startAt }));

  expect(dependencies.store.getState().targets).toMatchObject([{ name: 'Cola' }]);
});

test('deleteTarget removes every reference to the target and nothing else', async () => {
  const otherSlip = buildSlip({ targetId: 'cake' });
  const dependencies = await createTestDependencies({
    targets: [buildTarget(), buildSecondTarget()],
    slips: [buildSlip(), otherSlip],
    cravings: [buildCraving()],
    skips: [buildSkip()],
    badges: [buildBadge()],
    activeCraving: buildActiveCraving(),
    settings: { widgetTargetId: 'soda' },
  });

  await deleteTarget(dependencies, 'soda');

  expect(dependencies.store.getState()).toEqual(
    buildState({ targets: [buildSecondTarget()], slips: [otherSlip] }),
  );
});
