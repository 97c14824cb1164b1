import { summarizeCravings } from '../../domain/patterns';
import { describeTimePattern } from '../../domain/patternText';
import { buildCraving, buildCravingsAt, GERMAN_LOCALE, US_LOCALE } from '../../test/builders';

const AFTERNOON_TIMES = ['15:00', '16:00', '17:59'];
const SCATTERED_TIMES = ['00:00', '03:00', '06:00', '09:00', '12:00', '18:00', '21:00'];

function describePatterns(times, locale = US_LOCALE) {
  const { timePatterns, totalCount } = summarizeCravings(buildCravingsAt(...times));
  return timePatterns.map((pattern) => describeTimePattern(pattern, totalCount, locale));
}

describe('time patterns', () => {
  test('reports 3 of 10 with counts', () => {
    expect(describePatterns([...AFTERNOON_TIMES, ...SCATTERED_TIMES])).toEqual([
      { title: '3 of 10 cravings hit between 3 pm and 6 pm', detail: 'That’s 30%' },
    ]);
  });

  test.each([
    ['3 of 11', [...AFTERNOON_TIMES, ...SCATTERED_TIMES, '01:00']],
    ['2 of 5', ['15:00', '16:00', '00:00', '03:00', '06:00']],
  ])('does not report %s', (_description, times) => {
    expect(describePatterns(times)).toEqual([]);
  });

  test('does not say "most" for exactly half', () => {
    expect(describePatterns([...AFTERNOON_TIMES, '00:00', '03:00', '06:00'])).toMatchObject([
      { title: '3 of 6 cravings hit between 3 pm and 6 pm' },
    ]);
  });

  test('names an hour that meets the threshold alone', () => {
    expect(describePatterns(['22:00', '22:20', '22:40', '23:00', '08:00'])).toMatchObject([
      { detail: '4 of 5 cravings, 3 in the 10 pm hour' },
    ]);
  });

  test('follows a 24-hour clock', () => {
    expect(
      describePatterns(['21:00', '22:00', '23:00', '08:00', '12:00'], GERMAN_LOCALE),
    ).toMatchObject([{ title: 'Most cravings hit after 21:00' }]);
  });
});

test('counts a craving in the hour recorded in its own time zone', () => {
  const { hourCounts } = summarizeCravings([
    buildCraving({ startedAt: '2027-01-07T21:30:00.000+13:00' }),
  ]);

  expect(hourCounts[21]).toBe(1);
});

test('merges places that differ in letter case or spacing, most frequent first', () => {
  const cravings = ['home', 'Bus stop', 'bus  STOP', 'Busstop', 'Home', null].map((place) =>
    buildCraving({ place }),
  );

  expect(summarizeCravings(cravings).placeCounts).toEqual([
    { label: 'Bus stop', count: 3 },
    { label: 'Home', count: 2 },
  ]);
});

test('counts every feeling of a craving, most frequent first', () => {
  const cravings = [['hungry', 'tired'], ['tired'], []].map((feelings) =>
    buildCraving({ feelings }),
  );

  expect(summarizeCravings(cravings).feelingCounts).toEqual([
    { label: 'Tired', count: 2 },
    { label: 'Hungry', count: 1 },
  ]);
});
