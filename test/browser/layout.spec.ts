import { sampleSets } from '../../tools/play/sampleSets';
import { expect, test } from './fixtures';
import { expectAccessibleLayout, LONG_NAME, viewports } from './layout';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const viewport of viewports) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });

    test('the child screens fit and are accessible', async ({ app, page }) => {
      await page.getByText(/^Bitte einen Erwachsenen/).waitFor();
      await expectAccessibleLayout(page, 'empty picker');
      await app.startAs(LONG_NAME);
      await app.topic('compounds').waitFor();
      await expectAccessibleLayout(page, 'path');
      await app.topic('compounds').click();
      await expectAccessibleLayout(page, 'topic');
      await app.press('Video ansehen');
      await app.press('Anhalten');
      await expectAccessibleLayout(page, 'video');
      await app.press('Video schließen');
      await app.press('Zurück');

      const tasks = await app.openSet('compounds', 2);
      await app.press('Hilfe');
      await expectAccessibleLayout(page, 'help');
      await app.press('Alles klar');
      await app.press('Übung beenden');
      await expectAccessibleLayout(page, 'stop dialog');
      await app.press('Nein, weiterüben');
      await app.press('Burg');
      await app.press('Sand');
      await app.press('Prüfen');
      await expectAccessibleLayout(page, 'second try');
      await app.pressAfterDelay('Prüfen');
      await expectAccessibleLayout(page, 'solution');
      await app.pressAfterDelay('Weiter');
      await app.solveAll(tasks.slice(1));
      await expectAccessibleLayout(page, 'result');
      await app.pressAfterDelay('Zum Lernpfad');
      await app.press('Kind wechseln');
      await expectAccessibleLayout(page, 'picker');
    });

    test('each exercise type fits and is accessible', async ({ app, page }) => {
      await app.startAs('Mia');
      for (const [type, set] of Object.entries(sampleSets)) {
        await app.openSet(...set);
        await expectAccessibleLayout(page, type, { mayScroll: false });
        await app.abortSet();
      }
    });
  });
}

test.describe('the suggested topic', () => {
  for (const [reducedMotion, animationCount] of [
    ['no-preference', 1],
    ['reduce', 0],
  ]) {
    test(`has ${animationCount} animations with reducedMotion ${reducedMotion}`, async ({
      app,
      page,
    }) => {
      await page.emulateMedia({ reducedMotion });
      await page.reload();
      await app.startAs('Mia');
      await app.topic('kings').waitFor();
      expect(await page.evaluate(() => document.getAnimations().length)).toBe(
        animationCount,
      );
    });
  }
});
