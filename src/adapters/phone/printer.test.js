import { printAsync } from 'expo-print';

import { phonePrinter } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

test('closing the iOS print dialog is not a failure', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(phonePrinter.printHtml('<p>Report</p>')).resolves.toBeUndefined();
});
