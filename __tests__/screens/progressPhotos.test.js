import { fireEvent, screen } from '@testing-library/react-native';
import { buildProgressPhoto } from '../../test/builders';
import { listPhotoContents, readStoredState } from '../../test/fakeServices';
import { renderApp } from '../../test/renderApp';
import { pickDateTime, pressButton, pressControl, typeText } from '../../test/userActions';

const PHOTOS = [
  buildProgressPhoto({ id: 'october', takenAt: '2026-10-01' }),
  buildProgressPhoto({ id: 'november', takenAt: '2026-11-15' }),
  buildProgressPhoto({ id: 'january', takenAt: '2027-01-01' }),
];
const COMPARISON_URL = '/progress/compare?firstId=january&secondId=october';

async function selectPhotos(...datePatterns) {
  await renderApp({ progressPhotos: PHOTOS }, '/photos');
  await pressControl('radio', 'Before/After');
  for (const datePattern of datePatterns) {
    await pressControl('checkbox', datePattern);
  }
}

test('stores a photo with its local date and label', async () => {
  const services = await renderApp({}, '/progress/new');

  await pressButton('Choose photo');
  await pickDateTime('Date taken', '2026-12-31T23:30:00-05:00');
  await typeText('Label (optional)', 'Day one');
  await pressButton('Save');

  expect((await readStoredState(services)).progressPhotos).toMatchObject([
    { takenAt: '2026-12-31', label: 'Day one' },
  ]);
});

test('rejects a date in the future', async () => {
  await renderApp({ progressPhotos: PHOTOS }, '/progress/october');

  await pickDateTime('Date taken', '2027-01-09T12:00:00-05:00');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Pick a date that isn’t in the future.');
});

test('deletes a photo with its file', async () => {
  const services = await renderApp({ progressPhotos: PHOTOS.slice(0, 1) }, '/progress/october');

  await pressButton('Delete photo');
  await pressButton('Delete');

  expect(listPhotoContents(services)).toEqual([]);
});

test('disables Compare until two photos are picked', async () => {
  await selectPhotos(/Oct 1/);

  expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
});

test('compares the last two picked photos and counts the days between', async () => {
  await selectPhotos(/Nov 15/, /Jan 1/, /Oct 1/);

  await pressButton('Compare');

  expect(screen.getByText('92 days apart')).toBeVisible();
});

test('puts the earlier photo first side by side', async () => {
  await renderApp({ progressPhotos: PHOTOS }, COMPARISON_URL);

  await pressControl('radio', 'Side by side');

  expect(
    screen.getAllByLabelText(/^Photo from/).map(({ props }) => props.accessibilityLabel),
  ).toEqual(['Photo from Oct 1, 2026', 'Photo from Jan 1, 2027']);
});

test.each([
  ['increment', 60],
  ['decrement', 40],
])('moves the slider on the screen reader action %s', async (actionName, expectedPercent) => {
  await renderApp({ progressPhotos: PHOTOS }, COMPARISON_URL);

  await fireEvent(screen.getByLabelText('Comparison divider'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(screen.getByLabelText('Comparison divider')).toHaveAccessibilityValue({
    now: expectedPercent,
  });
});

test('enables "Zoom out" after "Zoom in"', async () => {
  await renderApp({ progressPhotos: PHOTOS }, COMPARISON_URL);

  await pressButton('Zoom in');

  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
});
