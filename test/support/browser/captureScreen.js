import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const SERIOUS_IMPACTS = ['serious', 'critical'];

export const saveScreenshot = (page, name) =>
  page.screenshot({ path: `out/screens/${name}.png`, animations: 'disabled' });

export const expectAccessible = async (page, name) => {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  expect.soft(seriousViolations, `axe on ${name}`).toEqual([]);
};

/** Saves out/screens/<name>.png and fails on any serious accessibility violation. */
export const captureScreen = async (page, name) => {
  await saveScreenshot(page, name);
  await expectAccessible(page, name);
};
