import type { Printer } from '@/ports/printer';

export const browserPrinter: Printer = {
  printHtml: (html) =>
    new Promise((resolve) => {
      const frame = document.createElement('iframe');
      // Without `allow-scripts`, nothing in the document can run.
      frame.sandbox.add('allow-same-origin', 'allow-modals');
      frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
      frame.srcdoc = html;
      frame.onload = () => {
        frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
        frame.contentWindow?.print();
        resolve();
      };
      document.body.append(frame);
    }),
};
