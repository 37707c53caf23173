import {
  createDoseCheckInput,
  createMedication,
  createScheduledMedication,
  parseTime,
} from '../../test/domain-fixtures';
import { checkDoseSafety } from './dose-safety';

const PREVIOUS = 'previousDoseWithinInterval';
const NEXT = 'nextDoseWithinInterval';
const LIMIT = 'dailyLimitExceeded';
const DUPLICATE = 'duplicateScheduledDose';

const checkDose = (...parameters) => checkDoseSafety(createDoseCheckInput(...parameters));
const listViolations = (...parameters) => checkDose(...parameters).violations;
const listCodes = (...parameters) => listViolations(...parameters).map(({ code }) => code);

function expectResult(medications, doses, candidate, codes, nextSafeTime) {
  expect(listCodes(medications, doses, candidate)).toEqual(codes);
  expect(new Date(checkDose(medications, doses, candidate).nextSafeAt)).toEqual(
    new Date(parseTime(nextSafeTime)),
  );
}

const syrup = createMedication();
const limitedSyrup = createMedication({ minIntervalHours: 1, maxDosesPer24h: 4 });
const fourDoses = ['08:00', '12:00', '16:00', '20:00'];

describe('interval', () => {
  test.each([
    [[], '10:00', [], '10:00'],
    [['10:00'], '12:30', [PREVIOUS], '14:00'],
    [['10:00'], '10:00', [PREVIOUS], '14:00'],
    [['10:00'], '13:59:59', [PREVIOUS], '14:00'],
    [['10:00:40'], '14:00:00', [], '14:00'],
    [['10:00:40'], '10:00:10', [PREVIOUS], '14:00'],
    [['10:00'], '14:00:30', [], '14:00'],
    [['10:00'], '09:30', [NEXT], '14:00'],
    [['10:00'], '06:01', [NEXT], '14:00'],
    [['10:00'], '06:00', [], '06:00'],
    [['14:00', '10:00'], '12:00', [PREVIOUS, NEXT], '18:00'],
    [['18:00', '10:00'], '12:00', [PREVIOUS], '14:00'],
    [['17:59', '10:00'], '12:00', [PREVIOUS], '21:59'],
  ])('4 h, doses %j, candidate %s: %j, next safe %s', (...row) => expectResult([syrup], ...row));

  test.each([
    [0.5, '10:30'],
    [0.51, '10:31'],
    [1.1, '11:06'],
    [4.15, '14:09'],
    [72, '10:00 +3'],
  ])('%d h after 10:00 ends at %s', (minIntervalHours, nextSafeTime) =>
    expectResult([createMedication({ minIntervalHours })], ['10:00'], '10:00', [PREVIOUS], nextSafeTime),
  );

  test('reports the nearest dose on each side', () => {
    expect(listViolations([syrup], ['15:00', '09:00', '11:00:20', '14:00'], '12:00')).toStrictEqual([
      { code: PREVIOUS, dose: { id: 'dose-2', givenAt: parseTime('11:00') } },
      { code: NEXT, dose: { id: 'dose-3', givenAt: parseTime('14:00') } },
    ]);
  });

  test('does not compare an edited dose with itself', () => {
    expect(listCodes([limitedSyrup], fourDoses, { id: 'dose-3', time: '20:10' })).toEqual([]);
  });
});

describe('daily limit', () => {
  test.each([
    [fourDoses, '22:00', [LIMIT], '08:00 +1'],
    [[...fourDoses, '22:00'], '23:30', [LIMIT], '12:00 +1'],
    [fourDoses, '20:30', [PREVIOUS, LIMIT], '08:00 +1'],
    [fourDoses, '07:59 +1', [LIMIT], '08:00 +1'],
    [fourDoses, '08:00 +1', [], '08:00 +1'],
    [fourDoses, '10:00', [LIMIT], '08:00 +1'],
    [fourDoses, '20:01 -1', [LIMIT], '08:00 +1'],
    [fourDoses, '20:00 -1', [], '20:00 -1'],
    [fourDoses.slice(1), '22:00', [], '22:00'],
    [['08:00', '12:00', '16:00', '08:00 +1'], '20:00', [], '20:00'],
  ])('1 h, max 4, doses %j, candidate %s: %j, next safe %s', (...row) =>
    expectResult([limitedSyrup], ...row),
  );

  test.each([
    [[...fourDoses, '12:00 +3'], '22:00', 4],
    [[...fourDoses, '22:00'], '23:30', 5],
    [[...fourDoses, '22:00'], '06:00', 5],
    [[...fourDoses, '22:00'], '08:00 +1', 4],
  ])('counts the fullest window: doses %j, candidate %s, %d of 4', (doses, candidate, doseCount) => {
    expect(listViolations([limitedSyrup], doses, candidate)).toStrictEqual([
      { code: LIMIT, doseCount, limit: 4 },
    ]);
  });
});

describe('medications that share a key', () => {
  const createBrands = (first, second) => [
    createMedication({ ingredients: ['Paracetamol'], minIntervalHours: 1, ...first }),
    createMedication({
      id: 'b',
      name: 'Syrup B',
      ingredients: ['paracetamol'],
      minIntervalHours: 1,
      ...second,
    }),
  ];
  const createOtherDose = (time) => ({ time, medicationId: 'b' });
  const otherDose = createOtherDose('10:00');
  const shared = { medicationNames: ['Syrup B'], ingredient: 'Paracetamol' };

  test.each([
    [{ archived: true }, [PREVIOUS]],
    [{ ingredients: ['caffeine', ' ACETAMINOPHEN'] }, [PREVIOUS]],
    [{ ingredients: [], name: 'Ｐａｒａ cetamol' }, [PREVIOUS]],
    [{ ingredients: [], name: 'syrup  a' }, [PREVIOUS]],
    [{ ingredients: ['ibuprofen'] }, []],
  ])('a dose of %j raises %j', (second, codes) => {
    expect(listCodes(createBrands({}, second), [otherDose], '10:30')).toEqual(codes);
  });

  test('does not link medications through a blank ingredient', () => {
    expect(
      listCodes(createBrands({ ingredients: [' '] }, { ingredients: [''] }), [otherDose], '10:30'),
    ).toEqual([]);
  });

  test.each([
    [4, 6],
    [6, 4],
  ])('applies the longer of %d h and %d h', (firstHours, secondHours) => {
    const brands = createBrands({ minIntervalHours: firstHours }, { minIntervalHours: secondHours });
    expectResult(brands, [otherDose], '15:00', [PREVIOUS], '16:00');
  });

  test('applies a limit only to the windows in which its medication is dosed', () => {
    const brands = createBrands({ maxDosesPer24h: 4 }, { maxDosesPer24h: 2 });
    expectResult(brands, ['10:00', '12:00'], '14:00', [], '14:00');
    expectResult(brands, [otherDose, '12:00', '14:00'], '16:00', [LIMIT], '10:00 +1');
    expectResult(brands, ['10:00', '12:00'], createOtherDose('14:00'), [LIMIT], '10:00 +1');
  });

  test('names the other medication once, with the ingredient', () => {
    const doses = ['06:00', createOtherDose('08:00'), otherDose];
    expect(
      listViolations(createBrands({ maxDosesPer24h: 4 }, { maxDosesPer24h: 3 }), doses, '10:30'),
    ).toStrictEqual([
      { code: PREVIOUS, dose: { id: 'dose-2', givenAt: parseTime('10:00') }, shared },
      { code: LIMIT, doseCount: 3, limit: 3, shared },
    ]);
  });

  test('reports the window that exceeds its limit by most', () => {
    const brands = createBrands({ maxDosesPer24h: 4 }, { maxDosesPer24h: 1 });
    expect(listViolations(brands, [...fourDoses, otherDose], '22:00')).toEqual([
      { code: LIMIT, doseCount: 5, limit: 1, shared },
    ]);
  });

  test('the next safe time passes the doses of every key, in whichever order they conflict', () => {
    const medications = [...createBrands(), createMedication({ id: 'c', minIntervalHours: 1 })];
    expectResult(medications, [otherDose, { time: '09:30', medicationId: 'c' }], '08:45', [NEXT], '11:00');
  });

  test('counts each ingredient of a combination separately', () => {
    const medications = [
      ...createBrands({ ingredients: ['paracetamol', 'ibuprofen'], maxDosesPer24h: 2 }),
      createMedication({ id: 'c', name: 'Ibuprofen' }),
    ];
    expect(listCodes(medications, [otherDose, { time: '11:00', medicationId: 'c' }], '18:00')).toEqual([]);
  });
});

describe('amount', () => {
  test('reports an amount above the saved dose, without a wait', () => {
    expect(checkDose([syrup], [], { time: '10:00', amount: 50 })).toStrictEqual({
      violations: [{ code: 'doseAmountExceeded', amount: 50, savedAmount: 5, unit: 'mL' }],
      nextSafeAt: parseTime('10:00'),
    });
  });

  test.each([
    ['mL', 'mL', 1],
    ['ml', 'mL', 1],
    ['mL', undefined, 1],
    ['mg', 'mL', 0],
  ])('5.001 %s against 5 %s raises %d violations', (unit, doseUnit, violationCount) => {
    const candidate = { time: '10:00', amount: 5.001, unit };
    expect(listCodes([createMedication({ doseUnit })], [], candidate)).toHaveLength(violationCount);
  });

  const halfDose = { time: '10:00', amount: 2.5 };

  test.each([
    [PREVIOUS, createMedication({ ingredients: ['paracetamol'] }), '11:00'],
    [DUPLICATE, createScheduledMedication(), '23:00'],
  ])('describes a part dose in %s', (code, medication, candidate) => {
    expect(listViolations([medication], [halfDose], candidate)).toMatchObject([
      { code, dose: { id: 'dose-0', partialDose: { amount: 2.5, savedAmount: 5, unit: 'mL' } } },
    ]);
  });

  test.each([
    ['in another unit', [{ ...halfDose, unit: 'mg' }]],
    ['beside another conflicting dose', [halfDose, '09:30']],
  ])('does not describe a part dose %s', (_, doses) => {
    expect(listViolations([syrup], doses, '11:00')).toStrictEqual([
      { code: PREVIOUS, dose: { id: 'dose-0', givenAt: parseTime('10:00') } },
    ]);
  });
});

describe('future doses', () => {
  test.each([
    [['10:05:59'], []],
    [['01:00', '10:06'], ['futureDoseTimestamp']],
    [['10:00 +400'], ['futureDoseTimestamp']],
    [[{ time: '10:06', medicationId: 'b' }], []],
  ])('at 10:00, doses %j raise %j', (doses, codes) => {
    const medications = [syrup, createMedication({ id: 'b', name: 'Drops' })];
    expect(listCodes(medications, doses, '05:00', { now: parseTime('10:00') })).toEqual(codes);
  });
});

describe('scheduled medications', () => {
  const vitamin = createScheduledMedication();

  test.each([
    [['08:40'], '07:20 +1', [], '07:20 +1'],
    [['08:00'], '09:00', [PREVIOUS, DUPLICATE], '20:00'],
    [['07:00'], '06:59 +1', [DUPLICATE], '06:59 +1'],
    [['06:59 +1'], '07:00', [DUPLICATE], '07:00'],
    [['08:00'], '07:00 +1', [], '07:00 +1'],
    [['07:00 +1'], '08:00', [], '08:00'],
    [['22:00'], '08:00 +1', [PREVIOUS], '10:00 +1'],
    [['08:00 +1'], '22:00', [NEXT], '20:00 +1'],
    [['08:00 -1'], '21:00 -1', [], '21:00 -1'],
    [['08:00 -1'], '09:00 -1', [PREVIOUS], '20:00 -1'],
  ])('daily at 08:00, doses %j, candidate %s: %j, next safe %s', (...row) => expectResult([vitamin], ...row));

  test('reports the slot of a duplicate, and when the next window opens', () => {
    expect(checkDose([vitamin], ['08:05'], '21:00')).toStrictEqual({
      violations: [
        { code: DUPLICATE, dueAt: parseTime('08:00'), dose: { id: 'dose-0', givenAt: parseTime('08:05') } },
      ],
      nextSafeAt: parseTime('21:00'),
      nextWindowAt: parseTime('07:00 +1'),
    });
  });

  test('warns of a weekly medicine on each of the six following days', () => {
    const weekly = createScheduledMedication({ weekdays: [1] });
    for (let day = 1; day <= 6; day += 1)
      expect(listCodes([weekly], ['08:00'], `08:00 +${day}`)).toContain(DUPLICATE);
    expect(listCodes([weekly], ['08:00'], '08:00 +7')).toEqual([]);
  });

  test("enforces the label's interval and limit exactly", () => {
    expectResult([{ ...vitamin, minIntervalHours: 24 }], ['08:01'], '08:00 +1', [PREVIOUS], '08:01 +1');
    expectResult([{ ...vitamin, maxDosesPer24h: 1 }], ['08:01'], '08:00 +1', [LIMIT], '08:01 +1');
  });

  test('still finds a duplicate after the course has ended', () => {
    expect(listCodes([createScheduledMedication({ doseCount: 1 })], ['08:00 +5'], '21:00 +5')).toEqual([
      DUPLICATE,
    ]);
  });
});

test('throws for an unknown medication instead of passing the dose', () => {
  expect(() => checkDose([syrup], [], { time: '10:00', medicationId: 'x' })).toThrow(
    'medications has no element with id x',
  );
});
