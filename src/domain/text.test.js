import { normalizeText, sanitizeText, splitList } from './text';

test.each([
  [' Vitamin\u00a0D₃ ', 'vitamind3'],
  ['Ibu\u00adpro\u200bfen', 'ibuprofen'],
  ['İbuprofen', 'ibuprofen'],
  ['ıbuprofen', 'ibuprofen'],
  ['PARACE\u0301TAMOL', 'paracétamol'],
  ['Weißdorn', 'weissdorn'],
  ['Θειικός σίδηρος', 'θειικόσσίδηρος'],
])('the key of %j is %j', (text, key) => expect(normalizeText(text)).toBe(key));

test('splitList drops empty and repeated items, and keeps the first spelling', () => {
  expect(splitList(' Vitamin D, zinc;;ZINC\niron、b12；')).toEqual(['Vitamin D', 'zinc', 'iron', 'b12']);
});

test('sanitizeText removes only what the database cannot store', () => {
  expect(sanitizeText(' <b>"a"\0\ud800 👩‍👧 שלום ')).toBe('<b>"a" 👩‍👧 שלום');
});
