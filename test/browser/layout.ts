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

async function findSeriousAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Checks the layout at every viewport, and runs axe, which is slow, at the smallest. */
export async function expectAccessibleLayout(
  page,
  screenName,
  { mayScroll = true } = {},
) {
  await page.evaluate(() => document.fonts.ready);
  await expect
    .poll(() => layoutFaults(page, mayScroll), screenName)
    .toEqual([]);
  if (page.viewportSize().width === viewports[0].width) {
    expect(await findSeriousAxeViolations(page), screenName).toEqual([]);
  }
}
