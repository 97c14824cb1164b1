import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../../test/renderApp';
import { pressButton, typeText } from '../../test/userActions';

async function saveSkipWithPhoto() {
  const services = await renderApp();
  await pressButton('I skipped a treat');
  await pressButton('Take photo');
  await typeText('Amount saved', '3.00');
  await pressButton('Save');
  return services;
}

test('confirms the new total', async () => {
  await saveSkipWithPhoto();

  expect(screen.getByText('That makes $18.00 saved on Soda.')).toBeVisible();
});

test('keeps the savings 3.00 higher after a restart', async () => {
  await restartApp(await saveSkipWithPhoto());

  expect(screen.getByText('$18.00 saved')).toBeVisible();
});

test('shows the photo in Target Detail', async () => {
  await saveSkipWithPhoto();

  await pressButton('Done');
  await pressButton(/Soda/);

  expect(screen.getByLabelText('Skipped treat')).toBeOnTheScreen();
});
