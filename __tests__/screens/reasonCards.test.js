import { screen } from '@testing-library/react-native';
import { buildReasonCards } from '../../test/builders';
import { listPhotoContents, readStoredState } from '../../test/fakeServices';
import { renderApp } from '../../test/renderApp';
import { advanceTime, pressButton, pressControl, typeText } from '../../test/userActions';

function listCaptions() {
  return screen.getAllByText(/^Caption \d/).map((element) => element.props.children);
}

test.each([
  ['Move card 1 down', ['Caption 1', 'Caption 0', 'Caption 2']],
  ['Move card 3 up', ['Caption 0', 'Caption 2', 'Caption 1']],
])('"%s" reorders the cards', async (buttonName, expectedCaptions) => {
  await renderApp({ reasonCards: buildReasonCards(3) }, '/photos');

  await pressButton(buttonName);

  expect(listCaptions()).toEqual(expectedCaptions);
});

test('edits a caption', async () => {
  await renderApp({ reasonCards: buildReasonCards(1) }, '/photos');
  await pressButton('Edit card 1');

  await typeText('Caption (optional)', 'For my teeth');
  await pressButton('Save');

  expect(screen.getByText('For my teeth')).toBeVisible();
});

test('deletes the old file when a photo is replaced', async () => {
  const services = await renderApp({ reasonCards: buildReasonCards(1) }, '/reasons/card-0');

  await pressButton('Take photo');
  await pressButton('Save');

  expect(listPhotoContents(services)).toEqual(['camera.heic.jpg']);
});

test('keeps the old file when a replacement is discarded', async () => {
  const services = await renderApp({ reasonCards: buildReasonCards(1) }, '/reasons/card-0');
  await pressButton('Take photo');

  await pressButton('Close');
  await pressButton('Discard');

  expect(listPhotoContents(services)).toEqual(['photos/card-0.jpg']);
});

test('deletes a card with its file and closes the gap in the order', async () => {
  const services = await renderApp({ reasonCards: buildReasonCards(2) }, '/reasons/card-0');

  await pressButton('Delete card');
  await pressButton('Delete');

  expect((await readStoredState(services)).reasonCards).toMatchObject([{ id: 'card-1', order: 0 }]);
  expect(listPhotoContents(services)).toEqual(['photos/card-1.jpg']);
});

test('refuses a sixth card opened by a link', async () => {
  await renderApp({ reasonCards: buildReasonCards(5) }, '/reasons/new');

  await pressButton('Take photo');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/5 cards already/);
});

describe('in Craving Surf', () => {
  test('shows the cards in their order', async () => {
    await renderApp({ reasonCards: buildReasonCards(2).toReversed() }, '/craving');

    expect(listCaptions()).toEqual(['Caption 0', 'Caption 1']);
  });

  test('adds a card while the timer keeps running', async () => {
    await renderApp({}, '/craving');
    await pressControl('link', /Add a reason card/);
    await advanceTime(30_000);

    await pressButton('Take photo');
    await pressButton('Save');

    expect(screen.getByLabelText('Reason card 1')).toBeVisible();
    expect(screen.getByLabelText('60 seconds left')).toBeVisible();
  });
});
