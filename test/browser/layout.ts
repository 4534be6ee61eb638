import AxeBuilder from '@axe-core/playwright';
import { layoutFaults } from '../../tools/fit/layoutFaults';
import { expect } from './fixtures';

export const LONG_NAME = 'Maximilianalexandrow';

export const viewports = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

/** Expects no layout fault and no serious or critical axe violation. */
export async function expectAccessibleLayout(
  page,
  screenName,
  { mayScroll = true } = {},
) {
  await page.evaluate(() => document.fonts.ready);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(seriousViolations, screenName).toEqual([]);
  expect.soft(await layoutFaults(page, mayScroll), screenName).toEqual([]);
}
