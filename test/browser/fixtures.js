import {test as baseTest, expect} from '@playwright/test';
import {createUser} from '../../dev/scripts/user.mjs';

export {expect};

export const test = baseTest.extend({
  /** Drives the preview. A console error or warning, or a cross-origin request, fails the test. */
  async user({page, baseURL}, runTest) {
    const errors = [];
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        errors.push(message.text());
      }
    });
    page.on('pageerror', error => errors.push(error.message));
    page.on('request', request => {
      if (new URL(request.url()).origin !== baseURL) {
        errors.push(`Cross-origin request to ${request.url()}`);
      }
    });
    await page.clock.install({time: new Date('2027-01-07T08:00+09:00')});

    await runTest(createUser(page));
    expect(errors).toEqual([]);
  },

  /** Opens an entry of SCREENS and waits for its animations to end. */
  async showScreen({page, user}, runTest) {
    await runTest(async screen => {
      await page.goto('/');
      await screen.openScreen(user);
      await user.waitForAnimations();
    });
  },
});
