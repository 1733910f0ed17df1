import AxeBuilder from '@axe-core/playwright';
import logins from '../../server/dev/seed/logins.json';
import { expect, test as base } from '../support/fixtures';
import { enlargeText } from './largeText';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_DELAY_MS = 350;

const portraitPhones = [
  { width: 320, height: 568, insets: { top: 20 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
const landscapePhones = [
  { width: 568, height: 320, insets: {} },
  { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
];

/** The credentials of the demo accounts: dana (Pro), marco, lena, jun (team) and priya (client). */
export const demoUsers = Object.fromEntries(
  Object.entries(logins.accounts).map(([key, account]) => [
    key,
    { ...account, password: logins.password },
  ]),
);

export { expect };

/** Like the browser tests' `test`, and a console error other than a failed request also fails it. */
export const test = base.extend({
  openPhone: async ({ openPhone }, use) => {
    const consoleErrors = [];
    await use(async (...parameters) => {
      const page = await openPhone(...parameters);
      page.on('console', message => {
        const isFailedRequest = /Failed to load resource|WebSocket connection/.test(message.text());
        if (message.type() === 'error' && !isFailedRequest) consoleErrors.push(message.text());
      });
      return page;
    });
    expect(consoleErrors).toEqual([]);
  },
});

async function expectNoSeriousViolation(page, name) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
  expect.soft(seriousViolations, `axe-core violations on ${name}`).toEqual([]);
}

async function captureLargeText(page, name) {
  const restoreText = await page.evaluateHandle(enlargeText);
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-large-text.png` });
  await restoreText.evaluate(restore => restore());
}

/** Saves the current screen in both themes, both sizes and at 200% text, and checks it with axe-core. */
export async function captureScreen(page, name, { isLandscape = false } = {}) {
  const session = await page.context().newCDPSession(page);
  for (const { width, height, insets } of isLandscape ? landscapePhones : portraitPhones) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${width}-${colorScheme}.png` });
      if (Math.max(width, height) === 844)
        await expectNoSeriousViolation(page, `${name} (${colorScheme})`);
    }
  }
  await captureLargeText(page, name);
}
