import { groupBy } from './group-by';

test('keeps the order of groups and of their items', () => {
  expect([...groupBy([3, 2, 1], (value) => value % 2)]).toEqual([
    [1, [3, 1]],
    [0, [2]],
  ]);
});
