import { createMedication, createSchedule, parseTime } from '../../test/domain-fixtures';
import { UNOBSERVED_JOB } from './job';
import { computeRestoreChanges, DEFAULT_RESTORE_CHOICES, planRestore } from './restore-plan';
import { createDefaultSettings } from './settings';
import { countRecords, createEmptySnapshot, ensureCollection } from './snapshot';

const now = parseTime('00:00 +30');
const COLLECTIONS = { p: 'profiles', m: 'medications', d: 'doses', w: 'water' };

/** The first letter of `id` selects the collection. Profiles and medications end in 1 or 2, like their children. */
function createRecord(id, overrides) {
  const [profileId, medicationId] = [`p${id.at(-1)}`, `m${id.at(-1)}`];
  const fields = {
    p: { birthDate: null, sex: null, allergies: null, waterGoalMl: null, cardVisibility: {} },
    m: createMedication({ profileId }),
    d: { profileId, medicationId, givenAt: parseTime('10:00'), amount: 5 },
    w: { profileId },
  }[id[0]];
  return { ...fields, id, createdAt: 1, updatedAt: 1, ...overrides };
}

function createDevice(records, tombstones = {}, settingsOverrides = {}) {
  const settings = {
    ...createDefaultSettings({ tempUnit: 'C', usesMetricSystem: true }),
    ...settingsOverrides,
  };
  const snapshot = { ...createEmptySnapshot(settings), tombstones: new Map(Object.entries(tombstones)) };
  for (const record of records.map((item) => (typeof item === 'string' ? createRecord(item) : item)))
    ensureCollection(snapshot, COLLECTIONS[record.id[0]]).set(record.id, record);
  return { settings, snapshot };
}

async function createPlan(local, file, { answers = {}, job = UNOBSERVED_JOB, ...choices } = {}) {
  const [localData, fileData] = [local, file].map((data) =>
    Array.isArray(data) ? createDevice(data) : data,
  );
  const matchAnswers = new Map(Object.entries(answers));
  const input = {
    local: localData,
    backup: fileData,
    choices: { ...DEFAULT_RESTORE_CHOICES, matchAnswers, ...choices },
  };
  const changes = await computeRestoreChanges(input, now, UNOBSERVED_JOB);
  return { ...(await planRestore(input, { now, timeZone: 'UTC' }, job)), changes };
}

const formatIds = (lists) =>
  [...lists.values()]
    .flat()
    .map(({ id }) => id)
    .join(' ');
const listChanges = ({ changes }) => [changes.added, changes.updated, changes.removed].map(formatIds);

describe('deletions', () => {
  const planDeletions = (choices) =>
    createPlan(
      createDevice(['p1', 'wa1', 'wb1'], { wc1: now + 5, wx1: 2 }),
      createDevice(['p1', createRecord('wa1', { updatedAt: 2 }), 'wc1', 'wd1'], { wb1: 3 }),
      choices,
    );

  test('apply on both sides by default', async () => {
    const plan = await planDeletions();
    expect(listChanges(plan)).toEqual(['wd1', 'wa1', 'wb1']);
    expect([plan.localDeletions, plan.fileDeletions].map(formatIds)).toEqual(['wc1', 'wb1']);
    expect(plan.changes).toMatchObject({
      savedTombstones: [{ id: 'wb1', deletedAt: 3 }],
      removedTombstoneIds: [],
    });
  });

  test('are undone by an edit that is later than the deletion', async () => {
    const plan = await planDeletions({ restoresLocalDeletions: true, ignoresFileDeletions: true });
    expect(listChanges(plan)).toEqual(['wd1 wc1', 'wa1 wb1', '']);
    expect([plan.added, plan.updated].map((lists) => lists.get('water')[1].updatedAt)).toEqual([
      now + 6,
      now,
    ]);
    expect(plan.changes).toMatchObject({ savedTombstones: [], removedTombstoneIds: ['wc1'] });
  });

  test('that are undone also bring back the medication of a dose', async () => {
    const plan = await createPlan(['p1', 'm1', 'd1'], createDevice(['p1'], { m1: 2, d1: 2 }), {
      ignoresFileDeletions: true,
    });
    expect(listChanges(plan)).toEqual(['', 'm1 d1', '']);
  });

  test("of a profile are undone with an edit later than each of its records' own", async () => {
    const plan = await createPlan(
      createDevice(['p2'], { p1: 2 }),
      ['p1', createRecord('w1', { updatedAt: now + 5 })],
      {
        restoresLocalDeletions: true,
      },
    );
    expect(plan.added.get('water')).toMatchObject([{ updatedAt: now + 6 }]);
  });

  test("remove a profile's records, and bring back a medication that has a new dose", async () => {
    const plan = await createPlan(
      createDevice(['p1', 'p2', 'm2', 'w2'], { m1: 2 }),
      createDevice(['p1', 'm1', 'd1'], { p2: 2 }),
    );
    expect(listChanges(plan)).toEqual(['m1 d1', '', 'p2 m2 w2']);
    expect([...plan.profiles, ...plan.medications].map(({ id }) => id)).toEqual(['p1', 'p2', 'm1', 'm2']);
  });
});

test.each([
  [[], null, { tempUnit: 'F', activeProfileId: 'p1' }],
  [['p2'], null, { tempUnit: 'C', activeProfileId: 'p2' }],
  [['p2'], 5, { tempUnit: 'F', activeProfileId: 'p2' }],
])(
  'with profiles %j, settings that the file changed at %s become %j',
  async (records, updatedAt, expected) => {
    const { changes } = await createPlan(
      createDevice(records, {}, { termsAcceptedAt: 7, activeProfileId: records[0] }),
      createDevice(['p1'], {}, { termsAcceptedAt: 3, activeProfileId: 'p1', tempUnit: 'F', updatedAt }),
    );
    expect(changes.settings).toMatchObject({ ...expected, termsAcceptedAt: 7 });
  },
);

test.each([
  ['nothing new', ['p1', 'w1'], {}, false],
  ['a new entry', ['p1', 'wb1'], {}, true],
  ['a later edit', ['p1', createRecord('w1', { updatedAt: 2 })], {}, true],
  ['a deletion', createDevice(['p1'], { w1: 2 }), {}, true],
  ['a later setting', createDevice(['p1'], {}, { tempUnit: 'F', updatedAt: 2 }), {}, true],
  ['a matched profile', ['p2'], { answers: { p2: 'p1' } }, true],
])('hasChanges for a file with %s', async (_name, file, choices, expected) => {
  expect((await createPlan(['p1', 'w1'], file, choices)).hasChanges).toBe(expected);
});

describe('matching', () => {
  const answers = { p2: 'p1', m2: 'm1' };
  const listQuestions = ({ matching }) =>
    [...matching.profileQuestions, ...matching.medicationQuestions].map(
      ({ record, candidates, answer }) => `${record.id} in ${candidates.map(({ id }) => id)}: ${answer}`,
    );

  test.each([
    [{}, 'Syrup A', ['p2 in p1: undefined', 'p3 in p1: undefined']],
    [{ p2: null }, 'Syrup A', ['p2 in p1: null', 'p3 in p1: undefined']],
    [{ p2: 'p1' }, 'Syrup A', ['p2 in p1: p1', 'm2 in m1,mb1: undefined']],
    [{ p2: 'p1' }, 'Tablets', ['p2 in p1: p1', 'm2 in m1,mb1: null']],
  ])('after the answers %j, a file with %s raises the questions %j', async (givenAnswers, name, expected) => {
    const plan = await createPlan(
      createDevice(['p0', 'p1', 'm1', createRecord('mb1', { name: 'Drops' })], { p4: 2 }),
      ['p0', 'p2', 'p3', 'p4', createRecord('m2', { name })],
      { answers: givenAnswers },
    );
    expect(listQuestions(plan)).toEqual(expected);
  });

  test('a match that another device confirmed applies without a question, under the smaller id', async () => {
    const plan = await createPlan(['p2', 'm2', 'd2'], ['p1', 'm1', createRecord('d1', { id: 'd2' })]);
    expect(listQuestions(plan)).toEqual([]);
    expect(listChanges(plan)).toEqual(['p1 m1', 'd2', 'p2 m2']);
    expect(countRecords(plan.added)).toBe(0);
  });

  test.each([
    ['was moved later', ['p2'], ['p1'], 2],
    ['differs, and this device has both profiles', ['p1', 'p2'], ['p1'], 1],
    ['differs, and the file has both profiles', ['p2'], ['p1', 'p2'], 1],
  ])('profiles stay apart if an entry %s', async (_, localProfiles, fileProfiles, updatedAt) => {
    const plan = await createPlan(
      [...localProfiles, 'w2'],
      [...fileProfiles, createRecord('w2', { profileId: 'p1', updatedAt })],
    );
    expect(plan.matching.aliases.size).toBe(0);
  });

  test('the active profile follows its match, and the new entries are listed', async () => {
    const plan = await createPlan(createDevice(['p2'], {}, { activeProfileId: 'p2' }), ['p1', 'w1'], {
      answers: { p1: 'p2' },
    });
    expect([plan.changes.settings.activeProfileId, formatIds(plan.added)]).toEqual(['p1', 'w1']);
  });

  test('a dose follows its medication to the profile that another device matched it with', async () => {
    const { changes } = await createPlan(
      ['p1', 'p2', 'm1', 'd1'],
      ['p1', 'p2', createRecord('m1', { profileId: 'p2', updatedAt: 5 })],
    );
    expect(changes.updated.get('doses')).toMatchObject([{ id: 'd1', profileId: 'p2', updatedAt: 2 }]);
  });

  test('medications stay apart if a dose differs and this device has both', async () => {
    const plan = await createPlan(
      ['p1', 'm1', 'mb1', 'd1'],
      ['p1', 'mb1', createRecord('d1', { medicationId: 'mb1' })],
    );
    expect(plan.matching.aliases.size).toBe(0);
  });

  test("the file's details are kept if this device has the later edit", async () => {
    const { changes } = await createPlan(
      [createRecord('p1', { updatedAt: 5 })],
      [createRecord('p2', { allergies: 'Egg' })],
      { answers },
    );
    expect(changes.updated.get('profiles')).toMatchObject([{ allergies: 'Egg' }]);
  });

  const profileFields = {
    birthDate: '2020-01-01',
    sex: 'male',
    allergies: 'Egg',
    waterGoalMl: 900,
    cardVisibility: { gym: false },
  };
  const scheduleFields = { minIntervalHours: null, schedule: createSchedule(), archived: true };

  test.each([
    ['p', profileFields, {}, profileFields],
    ['p', {}, { allergies: 'Egg; nuts' }, { allergies: 'Egg; nuts' }],
    ['p', { allergies: 'Egg; nuts' }, { allergies: 'Egg; nuts' }, { allergies: 'Egg; nuts' }],
    [
      'p',
      { allergies: 'Egg; nuts' },
      { allergies: 'Penicillin, egg' },
      { allergies: 'Penicillin, egg, nuts' },
    ],
    ['m', scheduleFields, scheduleFields, { ...scheduleFields, maxDosesPer24h: null }],
    [
      'm',
      scheduleFields,
      { maxDosesPer24h: 4 },
      { schedule: createSchedule(), maxDosesPer24h: 4, archived: false },
    ],
    [
      'm',
      { minIntervalHours: 6, maxDosesPer24h: 3, ingredients: ['a', 'B'] },
      { maxDosesPer24h: 4, ingredients: ['b', 'c'] },
      { minIntervalHours: 6, maxDosesPer24h: 3, ingredients: ['b', 'c', 'a'] },
    ],
  ])(
    'case %#: a matched pair keeps the details of both, and the stricter rules',
    async (prefix, earlier, later, expected) => {
      const { changes } = await createPlan(
        ['p1', createRecord(`${prefix}1`, earlier)],
        ['p2', createRecord(`${prefix}2`, { ...later, createdAt: 5, updatedAt: 5 })],
        { answers },
      );
      expect(changes.updated.get(COLLECTIONS[prefix])).toMatchObject([
        { ...expected, id: `${prefix}1`, createdAt: 1, updatedAt: 6 },
      ]);
    },
  );
});

describe('dose conflicts', () => {
  const parents = ['p1', createRecord('m1', { maxDosesPer24h: 3 }), createRecord('mb1', { name: 'Drops' })];
  const createDose = (time) => createRecord(`d ${time} 1`, { givenAt: parseTime(time), amount: 50 });
  const listConflicts = async (localDoses, fileDoses) =>
    (await createPlan([...parents, ...localDoses], [...parents, ...fileDoses])).doseConflicts.map(
      ({ dose, violations }) => `${dose.id.slice(2, -2)} ${violations.map(({ code }) => code)}`,
    );

  test.each([
    [['10:00'], ['10:00', '14:00'], []],
    [['10:00', '11:00'], ['10:00', '11:00'], []],
    [['05:00'], ['10:00', '11:00'], []],
    [['23:00 +1'], ['01:00', '05:00', '09:00', '13:00'], []],
    [
      ['23:00', '10:00 +3', '10:00 -3'],
      ['22:00', '01:00 +1'],
      ['01:00 +1 previousDoseWithinInterval', '22:00 nextDoseWithinInterval'],
    ],
    [
      ['08:00', '16:00'],
      ['12:00', '20:00'],
      ['20:00 dailyLimitExceeded', '12:00 dailyLimitExceeded'],
    ],
  ])('doses %j here and %j in the file conflict as %j', async (localTimes, fileTimes, expected) => {
    expect(await listConflicts(localTimes.map(createDose), fileTimes.map(createDose))).toEqual(expected);
  });

  test.each([{ givenAt: parseTime('18:00') }, { medicationId: 'mb1' }])(
    'a dose that the file changes from %j is checked again',
    async (storedFields) => {
      const dose = createDose('11:00');
      expect(
        await listConflicts([createDose('10:00'), { ...dose, ...storedFields }], [{ ...dose, updatedAt: 2 }]),
      ).toEqual(['11:00 previousDoseWithinInterval']);
    },
  );
});

test('a large plan reports increasing progress at intervals', async () => {
  const fractions = [];
  const job = { reportProgress: async (fraction) => fractions.push(fraction) };
  const plan = await createPlan([], ['p1', ...Array.from({ length: 5000 }, (_, index) => `w${index}-1`)], {
    job,
  });
  expect(countRecords(plan.added)).toBe(5001);
  expect(fractions.length > 1 && fractions.length < 100).toBe(true);
  expect(
    fractions.filter((fraction, index) => fraction > (fractions[index - 1] ?? 0) && fraction <= 1),
  ).toEqual(fractions);
  expect(fractions.at(-1)).toBeGreaterThan(0.8);
});
