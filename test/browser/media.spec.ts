import { expect, test } from './fixtures';

test.beforeEach(({ app }) => app.startAs('Mia'));

async function openVideo(app) {
  await app.topic('kings').click();
  await app.press('Video ansehen');
  return app.page.locator('video');
}

async function playVideoToEnd(app) {
  const video = await openVideo(app);
  await app.button('Anhalten').waitFor();
  await video.evaluate(element => {
    element.playbackRate = 8;
  });
  await app.press('Weiter');
}

test('check 8: a video played to its end shows the tick', async ({ app }) => {
  await playVideoToEnd(app);
  await expect(app.button('Video ansehen, schon gesehen')).toBeVisible();
});

test('a video pauses and resumes', async ({ app }) => {
  const video = await openVideo(app);
  await app.press('Anhalten');
  await expect(video).toHaveJSProperty('paused', true);
  await app.press('Abspielen');
  await expect(video).toHaveJSProperty('paused', false);
});

test('replay restarts a video from its beginning', async ({ app }) => {
  const video = await openVideo(app);
  await app.press('Anhalten');
  await video.evaluate(element => {
    element.currentTime = 25;
  });
  await app.press('Von vorn');
  await expect(video).toHaveJSProperty('paused', false);
  expect(await video.evaluate(element => element.currentTime)).toBeLessThan(25);
});

// The `app` fixture fails the test on any request beyond the app's own files.
test('check 12: video and dictation play from bundled files only', async ({
  app,
  page,
}) => {
  await playVideoToEnd(app);
  await app.press('Zurück');
  const clipResponse = page.waitForResponse(/\/audio\/hundderhund/);
  const [task] = await app.openSet('listening', 1);
  await app.press('Anhören');
  expect((await clipResponse).ok()).toBe(true);
  await app.solve(task);
});

test.describe('an unplayable video', () => {
  test.use({ expectedErrors: /Failed to load resource/ });

  const responses = {
    missing: { status: 404 },
    corrupt: { contentType: 'video/mp4', body: 'invalid MP4 data' },
  };
  for (const [cause, response] of Object.entries(responses)) {
    test(`that is ${cause} shows a message and leaves the tasks usable`, async ({
      app,
      page,
    }) => {
      await page.route('**/videos/*', route => route.fulfill(response));
      await openVideo(app);
      await expect(page.getByText('Video nicht verfügbar')).toBeVisible();
      await app.press('Weiter');
      await app.press('Zurück');
      const [task] = await app.openSet('kings', 1);
      await app.solve(task);
    });
  }
});
