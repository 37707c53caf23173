import { test as base, expect } from '@playwright/test';

import { AppPage } from './app-page';

/** Every test fails on an uncaught exception, and on any request to another origin. */
export const test = base.extend({
  app: [
    async ({ page, context, baseURL }, provideFixture) => {
      const foreignRequests = [];
      const exceptions = [];
      context.on('request', (request) => {
        const url = new URL(request.url());
        if (url.protocol !== 'data:' && url.origin !== baseURL) foreignRequests.push(url.href);
      });
      context.on('weberror', (error) => exceptions.push(error.error().stack));
      await provideFixture(new AppPage(page));
      expect(foreignRequests).toEqual([]);
      expect(exceptions).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
