import { test as base, expect } from '@playwright/test';
import { openOffice } from '../../server/testing/office.js';
import { signInAs } from './sign-in.js';

export { expect };
export { expectAccessible } from './accessibility.js';

export const test = base.extend({
  /** `test.use({ officeOptions: { empty: true } })` passes options to `openOffice`. */
  officeOptions: [{}, { option: true }],

  office: async ({ officeOptions }, provide) => {
    const office = await openOffice(undefined, officeOptions);
    await provide(office);
    await office.close();
  },

  baseURL: ({ office }, provide) => provide(office.url),

  /** Fails the test on an uncaught error in the page. */
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await provide(page);
    expect(errors).toEqual([]);
  },

  signIn: ({ page, office }, provide) => provide((person, path) => signInAs(page, office.url, person, path)),
});
