import * as v from 'valibot';

import {
  createNumberSchema,
  createTextSchema,
  instantSchema,
  localDateSchema,
  noteSchema,
} from './field-schemas';
import { CALORIE_RULE } from './meal';
import { WORKOUT_DURATION_RULE } from './workout';

test.each([
  ['instant', instantSchema, [0, Date.parse('1900-01-01T00:00+14:00')], [0.5, NaN, '0', -3e12, 8e15]],
  ['date', localDateSchema, ['1900-01-01', '2024-02-29'], ['1899-12-31', '2025-02-29', null]],
  ['calories', createNumberSchema(CALORIE_RULE), [0, 10_000], [-1, 10_001, 1.5, NaN, '5']],
  ['workout duration', createNumberSchema(WORKOUT_DURATION_RULE), [1, 600], [0, 601, 1.5]],
  ['two decimals', createNumberSchema({ min: 0, max: 9, maxDecimals: 2 }), [4.15], [4.155]],
  ['any precision', createNumberSchema({ min: 0, max: 9 }), [4.155], [Infinity]],
  ['text', createTextSchema(2), ['a', '🤒🤒'], ['', 'abc', ' a', 'a\0', '\ud800', 5]],
  ['optional text', createTextSchema(2, 0), [''], [' ']],
  ['note', noteSchema, [null, 'a'.repeat(500)], [undefined, 'a'.repeat(501)]],
])('the %s schema accepts only valid values', (_, schema, accepted, rejected) => {
  expect([...accepted, ...rejected].filter((value) => v.is(schema, value))).toEqual(accepted);
});
