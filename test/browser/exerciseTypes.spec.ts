import {
  createMousePointer,
  createTouchPointer,
  dragPointer,
  getCenter,
} from '../../tools/play/drag';
import { sampleSets } from '../../tools/play/sampleSets';
import { expect, test } from './fixtures';

const inputDevices = [
  { name: 'mouse', hasTouch: false, createPointer: createMousePointer },
  { name: 'touch', hasTouch: true, createPointer: createTouchPointer },
];

test.beforeEach(({ app }) => app.startAs('Mia'));

async function expectCorrectAnswer(app) {
  await app.press('Prüfen');
  await expect(app.page.getByText('Richtig!', { exact: true })).toBeVisible();
}

for (const { name: deviceName, hasTouch, createPointer } of inputDevices) {
  test.describe(`by ${deviceName}`, () => {
    test.use({ hasTouch });

    async function dragElement(source, target) {
      const pointer = await createPointer(source.page());
      await dragPointer(
        pointer,
        await getCenter(source),
        await getCenter(target),
      );
    }

    test('buildWord is solved by dragging', async ({ app, page }) => {
      await app.openSet('compounds', 2);
      await dragElement(app.button('Burg'), page.getByTestId('slot-1'));
      await dragElement(app.button('Sand'), page.getByTestId('slot-0'));
      await expectCorrectAnswer(app);
    });

    test('dragging one laid tile onto another swaps them', async ({ app }) => {
      await app.openSet('compounds', 2);
      await app.press('Burg');
      await app.press('Sand');
      await dragElement(
        app.button('Sand, auf Platz 2'),
        app.button('Burg, auf Platz 1'),
      );
      await expectCorrectAnswer(app);
    });

    test('a tile dropped outside any target returns', async ({ app }) => {
      await app.openSet('compounds', 2);
      const tile = app.button('Sand');
      const initialCenter = await getCenter(tile);
      await dragElement(tile, app.button('Hilfe'));
      await expect.poll(() => getCenter(tile)).toEqual(initialCenter);
    });

    test('sort is solved by dragging', async ({ app }) => {
      const [task] = await app.openSet(...sampleSets.sort);
      for (const [name, basket] of Object.entries(task.solution)) {
        await dragElement(
          app.control({ role: 'checkbox', name }),
          app.button(`Korb: ${basket}`),
        );
      }
      await expectCorrectAnswer(app);
    });

    test('matchPairs is solved by dragging', async ({ app }) => {
      const [task] = await app.openSet(...sampleSets.matchPairs);
      for (const [left, right] of Object.entries(task.solution)) {
        await dragElement(
          app.control({ role: 'checkbox', name: left }),
          app.control({ role: 'checkbox', name: right }),
        );
      }
      await expectCorrectAnswer(app);
    });

    test('each of the ten types is solved by tapping', async ({ app }) => {
      for (const [type, set] of Object.entries(sampleSets)) {
        const [task] = await app.openSet(...set);
        expect(task.type).toBe(type);
        await app.solve(task);
        await app.abortSet();
      }
    });
  });
}

test('a hardware keyboard types a dictation, and outer spaces are ignored', async ({
  app,
  page,
}) => {
  await app.openSet('listening', 1);
  await app.button('Prüfen').waitFor();
  await page.keyboard.type(' Hunt');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('d ');
  await expectCorrectAnswer(app);
});
