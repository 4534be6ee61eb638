import { expect, test } from './fixtures';
import { expectAccessibleLayout, LONG_NAME, viewports } from './layout';

async function expectAccessibleScreen(page, heading) {
  await page.getByRole('heading', { name: heading, exact: true }).waitFor();
  await expectAccessibleLayout(page, heading);
}

for (const { width, height } of viewports) {
  test(`the shelf and the adult area fit ${width}×${height} and are accessible`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await page.goto('/?demo');
    await app.press('Mia');
    await app.openTab('Pokale');
    await expectAccessibleScreen(page, 'Pokale');
    await app.openTab('Lernpfad');
    await app.press('Kind wechseln');

    await app.press('Für Erwachsene');
    await app.press('Weiter');
    await expectAccessibleScreen(page, 'Für Erwachsene');
    await app.press('Zurück');
    await app.passGate();

    await app.press('Hinzufügen');
    await app.press('Speichern');
    await expectAccessibleScreen(page, 'Neues Profil');
    await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
    await app.press('Speichern');
    await expectAccessibleScreen(page, 'Profile');
    await app.press(`${LONG_NAME} löschen`);
    await expectAccessibleScreen(page, `${LONG_NAME} löschen?`);
    await app.press('Abbrechen');

    await app.openTab('Auswertung');
    await expectAccessibleScreen(page, 'Häufige Fehler bei den Wortbausteinen');
    await app.openTab('Einstellungen');
    await expectAccessibleScreen(page, 'Einstellungen');
    await app.press(/^Schrift/);
    await expectAccessibleScreen(page, 'Lizenztext');
  });
}

test('both forms are usable in the room that a keyboard leaves', async ({
  app,
  page,
}) => {
  const expectInView = async button => {
    await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
    await expect(app.button(button)).toBeInViewport({ ratio: 1 });
    await app.press(button);
    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  };
  await page.setViewportSize({ width: 360, height: 340 });
  await app.press('Für Erwachsene');
  await expectInView('Weiter');
  await app.press('Zurück');
  await app.passGate();
  await app.press('Hinzufügen');
  await expectInView('Speichern');
});

test('children and settings survive a reload, which locks the adult area', async ({
  app,
  page,
}) => {
  const sound = page.getByRole('switch', { name: 'Ton' });
  await app.startAs('Zoë');
  await page.reload();
  await app.passGate();
  await app.openTab('Einstellungen');
  await sound.click();
  // The evaluation is read after the write before it has ended.
  await app.openTab('Auswertung');
  await expect(page.getByText('Noch nicht geübt')).toBeVisible();

  await page.reload();
  await expect(app.button('Zoë')).toBeVisible();
  await app.passGate();
  await app.openTab('Einstellungen');
  await expect(sound).not.toBeChecked();
});

test('demo children are added once, to a storage of their own', async ({
  app,
  page,
}) => {
  const children = app.button(/^(Mia|Yusuf|Lotte|Ben)$/);
  await page.goto('/?demo');
  await expect(children).toHaveCount(4);
  await page.reload();
  await expect(children).toHaveCount(4);
  await page.goto('/');
  await expect(
    page.getByText('Bitte einen Erwachsenen, dich einzutragen.'),
  ).toBeVisible();
});
