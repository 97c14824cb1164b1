const TARGET_COLUMNS = ['targetId', 'targetName'];

function addTargetNames(records, targets) {
  const namesById = new Map(targets.map((target) => [target.id, target.name]));
  return records.map((record) => ({ ...record, targetName: namesById.get(record.targetId) }));
}

function listPastPrices({ id, name, currency, pastPrices }) {
  return pastPrices.map((pastPrice) => ({
    targetId: id,
    targetName: name,
    currency,
    ...pastPrice,
  }));
}

export const CSV_TABLES = [
  {
    name: 'targets',
    title: 'Targets',
    columns: [
      'id',
      'name',
      'emoji',
      'unitPrice',
      'unitsPerDay',
      'currency',
      'startAt',
      'archived',
      'createdAt',
      'goalName',
      'goalAmount',
    ],
    listRows: ({ targets }) =>
      targets.map((target) => ({
        ...target,
        goalName: target.goal?.name,
        goalAmount: target.goal?.amount,
      })),
  },
  {
    name: 'past-prices',
    title: 'Past prices',
    columns: [...TARGET_COLUMNS, 'unitPrice', 'unitsPerDay', 'currency', 'endAt'],
    listRows: ({ targets }) => targets.flatMap(listPastPrices),
  },
  {
    name: 'slips',
    title: 'Slips',
    columns: ['id', ...TARGET_COLUMNS, 'at', 'note', 'cravingId'],
    listRows: ({ slips, targets }) => addTargetNames(slips, targets),
  },
  {
    name: 'cravings',
    title: 'Cravings',
    columns: [
      'id',
      ...TARGET_COLUMNS,
      'startedAt',
      'durationSec',
      'outcome',
      'place',
      'feelings',
      'intensity',
      'note',
    ],
    listRows: ({ cravings, targets }) => addTargetNames(cravings, targets),
  },
  {
    name: 'skips',
    title: 'Skipped treats',
    columns: ['id', ...TARGET_COLUMNS, 'at', 'amount'],
    listRows: ({ skips, targets }) => addTargetNames(skips, targets),
  },
  {
    name: 'reason-cards',
    title: 'Reason cards',
    columns: ['id', 'caption', 'order'],
    listRows: ({ reasonCards }) => reasonCards,
  },
  {
    name: 'progress-photos',
    title: 'Progress photos',
    columns: ['id', 'takenAt', 'label'],
    listRows: ({ progressPhotos }) => progressPhotos,
  },
  {
    name: 'badges',
    title: 'Badges',
    columns: ['id', ...TARGET_COLUMNS, 'milestoneDays', 'earnedAt'],
    listRows: ({ badges, targets }) => addTargetNames(badges, targets),
  },
  {
    name: 'settings',
    title: 'Settings',
    columns: [
      'disclaimerAcceptedAt',
      'defaultCurrency',
      'appearance',
      'hapticsEnabled',
      'tonesEnabled',
      'widgetTargetId',
    ],
    listRows: ({ settings }) => [settings],
  },
];
