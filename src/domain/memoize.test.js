import { memoizeFunction } from './memoize';

test('each key is computed once, even if its value is falsy', () => {
  const computeDouble = jest.fn((value) => value * 2);
  expect([0, 3, 0, 3].map(memoizeFunction(computeDouble))).toEqual([0, 6, 0, 6]);
  expect(computeDouble).toHaveBeenCalledTimes(2);
});
