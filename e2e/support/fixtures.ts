import { test as base, expect } from '@playwright/test';
import { ApiUser } from '../../dev/testing/apiUser';
import { signIn } from './actions';
import { runStatement } from './database';
import { startStack } from './stack';

export { expect };

export const test = base.extend({
  serverEnvironment: [{}, { scope: 'worker', option: true }],

  stack: [
    async ({ serverEnvironment }, use) => {
      const stack = await startStack(serverEnvironment);
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** Creates an account through the API, with its address confirmed. */
  createUser: ({ stack }, use) =>
    use(async (name, email) => {
      const user = await ApiUser.signUp(stack.server.url, name, email);
      runStatement(stack, 'UPDATE users SET is_email_confirmed = true WHERE id = ?', user.id);
      return user;
    }),

  /**
   * Opens the app on a new phone, signed in as `user` if one is given. An uncaught error on any
   * phone fails the test.
   */
  openPhone: async ({ browser, stack }, use) => {
    const contexts = [];
    const pageErrors = [];
    await use(async (user, contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', webError => pageErrors.push(webError.error().stack));
      const page = await context.newPage();
      await page.goto(stack.appUrl);
      if (user) await signIn(page, user);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
