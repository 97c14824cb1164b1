import { screen } from '@testing-library/react-native';
import { buildCraving } from '../../test/builders';
import { readStoredState } from '../../test/fakeServices';
import { renderApp } from '../../test/renderApp';
import { pressButton, pressControl, typeText } from '../../test/userActions';

async function openTriggerLog(outcome = 'riddenOut') {
  const services = await renderApp(
    { cravings: [buildCraving({ id: 'latest', outcome })] },
    '/cravings/latest/outcome',
  );
  await pressButton('Add trigger details');
  return services;
}

test.each(['riddenOut', 'slipped', 'abandoned'])(
  'stores trigger details after the outcome %s',
  async (outcome) => {
    const services = await openTriggerLog(outcome);

    await pressControl('radio', 'Work');
    await pressControl('checkbox', 'Hungry');
    await pressControl('checkbox', 'Tired');
    await pressControl('radio', '4');
    await typeText('Note (optional)', ' Deadline ');
    await pressButton('Save');

    expect((await readStoredState(services)).cravings).toMatchObject([
      { outcome, place: 'Work', feelings: ['hungry', 'tired'], intensity: 4, note: 'Deadline' },
    ]);
  },
);

test('stores a typed place', async () => {
  const services = await openTriggerLog();

  await typeText('Or somewhere else', ' Cinema ');
  await pressButton('Save');

  expect((await readStoredState(services)).cravings).toMatchObject([{ place: 'Cinema' }]);
});

test('keeps typed text that equals a preset place', async () => {
  await openTriggerLog();

  await typeText('Or somewhere else', 'Work');

  expect(screen.getByLabelText('Or somewhere else')).toHaveDisplayValue('Work');
});

test('stores null for a place that was deselected', async () => {
  const services = await openTriggerLog();

  await pressControl('radio', 'Work');
  await pressControl('radio', 'Work');
  await pressButton('Save');

  expect((await readStoredState(services)).cravings).toMatchObject([{ place: null }]);
});
