import type { Page } from '@playwright/test';
import { topicById, type TopicId } from '../../src/content/topics';
import type { Task } from '../../src/content/types';
import { DOUBLE_TAP_MS } from '../../src/screens/parts/useDoubleTapGuard';
import { movesToSolve, type Move } from './moves';
import { getFirstRound } from './sampleSets';

/** Uses the app in a browser as a person would: by the names on the screen. */
export class Player {
  constructor(readonly page: Page, private readonly byTouch = false) {}

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  control({ role, name }: Move) {
    return this.page
      .getByTestId('board')
      .getByRole(role, { name, exact: true })
      .first();
  }

  async press(name: string | RegExp) {
    await this.button(name)[this.byTouch ? 'tap' : 'click']();
  }

  /** Waits until the app no longer takes a press on this button for a double tap. */
  async waitOutDoubleTap(name: string) {
    await this.button(name).waitFor();
    await this.page.waitForTimeout(DOUBLE_TAP_MS);
  }

  async pressAfterDelay(name: string) {
    await this.waitOutDoubleTap(name);
    await this.press(name);
  }

  async make(moves: Move[]) {
    for (const move of moves) {
      // Near the corner, since a basket's middle may be covered by its words.
      await this.control(move)[this.byTouch ? 'tap' : 'click']({
        position: { x: 12, y: 16 },
      });
    }
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async passGate() {
    await this.press('Für Erwachsene');
    const sum = await this.page.getByText(/^\d+ \+ \d+$/).innerText();
    const [first, second] = sum.split('+').map(Number);
    await this.page
      .getByRole('textbox', { name: 'Ergebnis' })
      .fill(String(first + second));
    await this.press('Weiter');
  }

  /** From the picker: an adult adds the child, and the child opens the path. */
  async startAs(name: string) {
    await this.passGate();
    await this.press('Hinzufügen');
    await this.page.getByRole('textbox', { name: 'Name' }).fill(name);
    await this.press('Speichern');
    await this.press('Fertig');
    await this.press(name);
  }

  topic(topicId: TopicId) {
    return this.button(
      new RegExp(`^${topicById[topicId].title.replace('?', '\\?')}, \\d`),
    );
  }

  /** Opens a set from the path and returns the tasks of its first round. */
  async openSet(topicId: TopicId, setNo: number) {
    await this.topic(topicId).click();
    await this.press(new RegExp(`^Übung ${setNo}:`));
    return getFirstRound(topicId, setNo);
  }

  /** Leaves the open set and returns to the path. */
  async abortSet() {
    await this.press('Übung beenden');
    await this.press('Ja, aufhören');
    await this.press('Zurück');
  }

  /** Solves the task on the screen, up to its green card. */
  async solve(task: Task) {
    await this.make(movesToSolve(task));
    await this.press('Prüfen');
    await this.page.getByText('Richtig!', { exact: true }).waitFor();
  }

  async solveAll(tasks: Task[]) {
    for (const task of tasks) {
      await this.solve(task);
      await this.pressAfterDelay('Weiter');
    }
  }
}
