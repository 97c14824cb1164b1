import { encodeCsv, encodeCsvArchive } from '../../storage/csvExport';
import { CSV_TABLES } from '../../storage/csvTables';
import { buildSlip, buildState, buildTarget } from '../../test/builders';
import { parseCsvArchive } from '../../test/sharedFiles';

/** Returns `text` as read back from a slip's targetName and note cells. */
function roundTripText(text) {
  const state = buildState({
    targets: [buildTarget({ name: text })],
    slips: [buildSlip({ note: text })],
  });
  const [, [, , targetName, , note]] = parseCsvArchive(encodeCsvArchive(state))['slips.csv'];
  return { targetName, note };
}

test.each(['a,"b"\nc', 'Crème 🍫', 'a\r\nb', '1+1=2'])('keeps the text %j', (text) => {
  expect(roundTripText(text)).toEqual({ targetName: text, note: text });
});

test.each(['=1+1\nsecond line', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1'])(
  'escapes the formula %j with an apostrophe',
  (text) => {
    expect(roundTripText(text)).toEqual({ targetName: `'${text}`, note: `'${text}` });
  },
);

test('writes a byte-order mark and the header for an empty table', () => {
  const table = CSV_TABLES.find(({ name }) => name === 'reason-cards');

  expect(String(Buffer.from(encodeCsv(table, buildState())))).toBe('\uFEFFid,caption,order\r\n');
});
