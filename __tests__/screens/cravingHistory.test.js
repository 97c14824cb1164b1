import { screen } from '@testing-library/react-native';
import {
  buildCraving,
  buildSecondTarget,
  buildSlip,
  buildTarget,
  subtractDays,
} from '../../test/builders';
import { readStoredState } from '../../test/fakeServices';
import { renderApp } from '../../test/renderApp';
import { pressButton, pressControl } from '../../test/userActions';

let services;

beforeEach(async () => {
  services = await renderApp(
    {
      targets: [buildTarget(), buildSecondTarget()],
      cravings: [
        buildCraving({ startedAt: subtractDays(2), place: 'Work', intensity: 2 }),
        buildCraving({ id: 'slipped', outcome: 'slipped' }),
        buildCraving({ targetId: 'cake' }),
      ],
      slips: [buildSlip({ cravingId: 'slipped' })],
    },
    '/targets/soda',
  );
  await pressButton('Craving history');
});

async function deleteCraving(rowName) {
  await pressButton(rowName);
  await pressButton('Delete craving');
  await pressButton('Delete');
}

test('lists the target’s cravings, newest first', () => {
  expect(screen.getAllByText(/^(Slipped|Ridden out)/).map(({ props }) => props.children)).toEqual([
    'Slipped',
    'Ridden out · Work · Intensity 2',
  ]);
});

test('shows changed trigger details', async () => {
  await pressButton(/Ridden out/);

  await pressControl('radio', 'Car');
  await pressControl('checkbox', 'Lonely');
  await pressButton('Save');

  expect(screen.getByText('Ridden out · Car · Lonely · Intensity 2')).toBeOnTheScreen();
});

test('lowers the ridden-out count when a craving is deleted', async () => {
  await deleteCraving(/Ridden out/);

  await pressButton('Back');

  expect(screen.getByLabelText('Cravings ridden out: 0')).toBeVisible();
});

test('keeps the slip of a deleted craving', async () => {
  await deleteCraving(/Slipped/);

  expect((await readStoredState(services)).slips).toMatchObject([{ cravingId: null }]);
});
