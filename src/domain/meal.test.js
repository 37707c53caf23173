import { suggestMealType } from './meal';

test.each([
  ['breakfast', ['05:00', '10:59']],
  ['lunch', ['11:00', '14:29']],
  ['dinner', ['17:00', '21:29']],
  ['snack', ['04:59', '14:30', '16:59', '21:30']],
])('suggests %s at %j', (mealType, times) => {
  expect(times.map(suggestMealType)).toEqual(times.map(() => mealType));
});
