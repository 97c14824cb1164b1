import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';
import {
  buildActiveCraving,
  buildSecondTarget,
  buildTarget,
  subtractDays,
} from '../../test/builders';
import { readStoredState } from '../../test/fakeServices';
import { failStorageWrites } from '../../test/faults';
import { renderApp, renderSpy, restartApp } from '../../test/renderApp';
import { performSystemBack } from '../../test/systemBack';
import { advanceTime, pressButton, pressControl, suspendApp } from '../../test/userActions';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

// A target without due badges, so that no celebration adds haptics or announcements.
const NEW_TARGET = buildTarget({ startAt: subtractDays(0.5) });

async function startTimer(stateOverrides) {
  const services = await renderApp({ targets: [NEW_TARGET], ...stateOverrides });
  await pressButton('Craving now');
  return services;
}

function renderQuestion() {
  return renderApp({ activeCraving: buildActiveCraving({ elapsedSec: 90 }) });
}

describe('start', () => {
  test('starts in one tap when the only other target is archived', async () => {
    await startTimer({ targets: [buildTarget(), buildSecondTarget({ archived: true })] });

    expect(screen.getByLabelText('90 seconds left')).toBeVisible();
  });

  test('asks for the target when several are active', async () => {
    const services = await startTimer({ targets: [buildTarget(), buildSecondTarget()] });

    await pressButton('🍰 Cake');

    expect((await readStoredState(services)).activeCraving).toMatchObject({ targetId: 'cake' });
  });
});

describe('timer', () => {
  test.each([
    [3_000, 'Breathe in'],
    [4_000, 'Breathe out'],
    [9_000, 'Breathe out'],
    [10_000, 'Breathe in'],
    [90_000, 'Did the urge pass?'],
  ])('after %d ms shows and announces "%s"', async (elapsedMs, expectedText) => {
    await startTimer();

    await advanceTime(elapsedMs);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedText);
  });

  test('offers no answer before 90 seconds', async () => {
    await startTimer();

    await advanceTime(89_000);

    expect(screen.queryByRole('button', { name: 'Yes, it passed' })).toBeNull();
  });

  test('renders once a second', async () => {
    await startTimer();
    renderSpy.mockClear();

    for (let elapsedMs = 0; elapsedMs < 10_000; elapsedMs += 100) {
      await advanceTime(100);
    }

    expect(renderSpy).toHaveBeenCalledTimes(10);
  });

  test.each([
    [89, true],
    [90, false],
  ])('after %d seconds keeps the screen awake: %s', async (elapsedSec, isExpectedAwake) => {
    await renderApp({ activeCraving: buildActiveCraving({ elapsedSec }) });

    expect(useKeepAwake.mock.calls.length > 0).toBe(isExpectedAwake);
  });

  test('names the time of a craving resumed a day later', async () => {
    await renderApp({ activeCraving: buildActiveCraving({ elapsedSec: 86_400 }) });

    expect(screen.getByText(/This craving is from Jan 7, 2027/)).toBeVisible();
  });

  test('counts the time spent in the background', async () => {
    await startTimer();
    await advanceTime(20_000);

    await suspendApp(50_000);

    expect(screen.getByLabelText('20 seconds left')).toBeVisible();
  });

  test('resumes from the stored start after a restart', async () => {
    const services = await startTimer();
    await advanceTime(30_000);

    await restartApp(services);

    expect(screen.getByLabelText('60 seconds left')).toBeVisible();
  });
});

describe('cues', () => {
  test('plays a haptic and no tone at each phase by default', async () => {
    const { feedback } = await startTimer();

    await advanceTime(4_000);

    expect(feedback.playHaptic.mock.calls).toEqual([['inhale'], ['exhale']]);
    expect(feedback.playTone).not.toHaveBeenCalled();
  });

  test('plays no haptic when haptics are off', async () => {
    const { feedback } = await startTimer({ settings: { hapticsEnabled: false } });

    expect(feedback.playHaptic).not.toHaveBeenCalled();
  });

  test('plays tones once they are switched on', async () => {
    const { feedback } = await startTimer();

    await pressControl('switch', 'Breathing tones');
    await advanceTime(4_000);

    expect(feedback.playTone.mock.calls).toEqual([['exhale']]);
  });
});

describe('answers', () => {
  test('"Not yet" adds a round that can be answered at any moment', async () => {
    const services = await renderQuestion();

    await pressButton('Not yet');
    await advanceTime(10_000);
    await pressButton('Yes, it passed');

    expect((await readStoredState(services)).cravings).toMatchObject([
      { outcome: 'riddenOut', durationSec: 100 },
    ]);
  });

  test('"No, I slipped" stores the slip with its craving', async () => {
    const services = await renderQuestion();

    await pressButton('No, I slipped');
    await pressButton('Save');

    expect(screen.getByText('A new streak has started')).toBeVisible();
    expect(await readStoredState(services)).toMatchObject({
      cravings: [{ id: 'active-craving', outcome: 'slipped' }],
      slips: [{ cravingId: 'active-craving' }],
    });
  });

  test('closing Log Slip returns to the question', async () => {
    await renderQuestion();
    await pressButton('No, I slipped');

    await pressButton('Close');

    expect(screen.getByText('Did the urge pass?')).toBeVisible();
  });

  test('keeps the question open when the answer cannot be saved', async () => {
    failStorageWrites(await renderQuestion());

    await pressButton('Yes, it passed');

    expect(screen.getByRole('alert')).toHaveTextContent(/didn’t save/);
    expect(screen.getByText('Did the urge pass?')).toBeVisible();
  });
});

describe('leaving', () => {
  test('asks for confirmation on Android back or an iOS swipe', async () => {
    await startTimer();

    await performSystemBack();

    expect(screen.getByText('Leave the timer?')).toBeVisible();
  });

  test('keeps the timer running when the user stays', async () => {
    await startTimer();
    await pressButton('Close');
    await advanceTime(5_000);

    await pressButton('Stay');

    expect(screen.getByLabelText('85 seconds left')).toBeVisible();
  });

  test('offers an exit when the outcome cannot be saved', async () => {
    failStorageWrites(await startTimer());
    await pressButton('Close');
    await pressButton('Leave');

    await pressButton('Finish it later');

    expect(screen.getByRole('button', { name: 'Craving now' })).toBeVisible();
  });
});
