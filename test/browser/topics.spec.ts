import { topics, topicsOf } from '../../src/content/topics';
import { expect, test } from './fixtures';

test.beforeEach(({ app }) => app.startAs('Mia'));

async function playSet(app, topicId, setNo) {
  await app.solveAll(await app.openSet(topicId, setNo));
  await app.pressAfterDelay('Zum Lernpfad');
}

for (const { id } of topicsOf('blocks')) {
  test(`topic ${id} is played to three stars`, async ({ app }) => {
    for (const setNo of [1, 2, 3, 4, 5]) {
      await playSet(app, id, setNo);
    }
    await expect(app.topic(id)).toHaveAccessibleName(/3 von 3 Sternen/);
  });
}

for (const { id } of topics.filter(topic => topic.strategyId !== 'blocks')) {
  test(`one set of topic ${id} is played`, async ({ app }) => {
    await playSet(app, id, 2);
    await expect(app.topic(id)).toHaveAccessibleName(/1 von 5 Übungen/);
  });
}

test('stars survive a reload', async ({ app, page }) => {
  await playSet(app, 'kings', 1);
  await page.reload();
  await app.press('Mia');
  await app.topic('kings').click();
  await expect(app.button(/^Übung 1: .*3 von 3 Sternen/)).toBeVisible();
});
