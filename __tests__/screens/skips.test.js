import { screen } from '@testing-library/react-native';
import { buildSecondTarget, buildSkip, buildTarget, subtractDays } from '../../test/builders';
import { listPhotoContents, readStoredState } from '../../test/fakeServices';
import { renderApp } from '../../test/renderApp';
import { pressButton, pressControl, typeText } from '../../test/userActions';

const TARGETS = [buildTarget(), buildSecondTarget()];

describe('adding', () => {
  beforeEach(async () => {
    await renderApp({ targets: TARGETS }, '/targets/cake');
    await pressButton('I skipped a treat');
  });

  test('defaults the amount to the target’s unit price', () => {
    expect(screen.getByLabelText('Amount saved')).toHaveDisplayValue('4');
  });

  test('changes an untouched amount with the target', async () => {
    await pressControl('radio', /Soda/);

    expect(screen.getByLabelText('Amount saved')).toHaveDisplayValue('2.50');
  });

  test('keeps a typed amount when the target changes', async () => {
    await typeText('Amount saved', '7');

    await pressControl('radio', /Soda/);

    expect(screen.getByLabelText('Amount saved')).toHaveDisplayValue('7');
  });
});

describe('editing', () => {
  async function openSkip(targets = TARGETS) {
    const services = await renderApp(
      { targets, skips: [buildSkip({ photoPath: 'photos/skip.jpg' })] },
      '/targets/soda',
    );
    await pressButton(/\+\s*\$3\.00/);
    return services;
  }

  test('updates the savings when the amount changes', async () => {
    await openSkip();

    await typeText('Amount saved', '5');
    await pressButton('Save');

    expect(screen.getByLabelText('Saved: $20.00, with $5.00 in skips')).toBeVisible();
  });

  test('moves the skip to another target', async () => {
    const services = await openSkip();

    await pressControl('radio', /Cake/);
    await pressButton('Save');

    expect((await readStoredState(services)).skips).toMatchObject([
      { targetId: 'cake', amount: 3 },
    ]);
  });

  test('refuses a target that started after the skip, naming its start', async () => {
    await openSkip([buildTarget(), buildSecondTarget({ startAt: subtractDays(0.5) })]);

    await pressControl('radio', /Cake/);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Cake started on Jan 8, 2027, 10:00\sAM/);
  });

  test('deletes the skip with its file', async () => {
    const services = await openSkip();

    await pressButton('Delete skip');
    await pressButton('Delete');

    expect(screen.getByLabelText('Saved: $15.00')).toBeVisible();
    expect(listPhotoContents(services)).toEqual([]);
  });
});
