import type { Page } from '@playwright/test';
import { spellingTips } from '../../src/content/spellingTips';
import type { Task } from '../../src/content/types';
import { deal } from '../../src/rules/deal';
import { isTyped } from '../../src/rules/mistakes';
import { checked, startTurn, withAnswer, type Turn } from '../../src/rules/run';
import { wrongAnswer } from '../play/wrongAnswer';
import { layoutFaults } from './layoutFaults';

type Scene = { name: string; turn: Turn; helpStep?: number };

/** A task untouched, on its second try with its longest tip, solved, and in each step of its help. */
function scenesOf(task: Task): Scene[] {
  const open = startTurn(deal(task));
  const missed = checked(withAnswer(open, () => wrongAnswer(open.task)));
  const [tip] = [
    ...Object.values(task.reasons),
    ...(isTyped(task) ? Object.values(spellingTips) : []),
  ]
    .map(reason => reason.tip)
    .concat(task.hint)
    .sort((a, b) => b.length - a.length);
  const second = { ...missed, firstMistake: { ...missed.firstMistake!, tip } };
  return [
    { name: 'open', turn: open },
    { name: 'second try', turn: second },
    {
      name: 'second try, cleared',
      turn: withAnswer(second, () => open.answer),
    },
    { name: 'solution', turn: checked(missed) },
    ...(task.example ?? []).map((_, helpStep) => ({
      name: `help ${helpStep + 1}`,
      turn: open,
      helpStep,
    })),
  ];
}

export async function openPreview(page: Page, address: string) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto(new URL('preview.html', address).href);
  await page.waitForFunction(() => 'showTurn' in window);
  await page.evaluate(() =>
    Promise.all([...document.fonts].map(font => font.load())),
  );
}

export async function taskFaults(page: Page, task: Task): Promise<string[]> {
  const faults: string[] = [];
  for (const scene of scenesOf(task)) {
    await page.evaluate(
      ({ turn, helpStep }) => window.showTurn(turn, helpStep),
      scene,
    );
    const found = await layoutFaults(page, false);
    faults.push(
      ...found.map(
        fault => `${task.id} (${task.type}, ${scene.name}): ${fault}`,
      ),
    );
  }
  return faults;
}
