import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { advanceTime, pressButton } from '../../test/userActions';

async function completeCraving() {
  await renderApp();
  await pressButton('Craving now');
  await advanceTime(90_000);
  await pressButton('Yes, it passed');
}

test('plays the celebration', async () => {
  await completeCraving();

  expect(screen.getByText('You rode it out')).toBeVisible();
  expect(screen.getByTestId('celebration', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('raises the ridden-out count on Home by 1', async () => {
  await completeCraving();

  await pressButton('Done');

  expect(screen.getByText('1 craving ridden out')).toBeVisible();
});
