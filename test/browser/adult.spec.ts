import AxeBuilder from '@axe-core/playwright';
import { layoutFaults } from '../../tools/fit/layoutFaults';
import { expect, test } from './fixtures';

const LONG_NAME = 'Maximilianalexandrow';

async function expectSound(page, heading) {
  await page.getByRole('heading', { name: heading, exact: true }).waitFor();
  await page.evaluate(() => document.fonts.ready);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect
    .soft([...serious, ...(await layoutFaults(page, true))], heading)
    .toEqual([]);
}

for (const [width, height] of [
  [360, 640],
  [390, 844],
  [820, 1180],
  [1180, 820],
]) {
  test(`the shelf and the adult area fit ${width}×${height} and are accessible`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await page.goto('/?demo');
    await app.press('Mia');
    await app.openTab('Pokale');
    await expectSound(page, 'Pokale');
    await app.press(/Kind wechseln/);

    await app.press('Für Erwachsene');
    await app.press('Weiter');
    await expectSound(page, 'Für Erwachsene');
    await app.press('Zurück');
    await app.passGate();

    await app.press('Hinzufügen');
    await app.press('Speichern');
    await expectSound(page, 'Neues Profil');
    await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
    await app.press('Speichern');
    await expectSound(page, 'Profile');
    await app.press(`${LONG_NAME} löschen`);
    await expectSound(page, `${LONG_NAME} löschen?`);
    await app.press('Abbrechen');

    await app.openTab('Auswertung');
    await expectSound(page, 'Häufige Fehler bei den Wortbausteinen');
    await app.openTab('Einstellungen');
    await expectSound(page, 'Einstellungen');
    await app.press(/^Schrift/);
    await expectSound(page, 'Lizenztext');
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
