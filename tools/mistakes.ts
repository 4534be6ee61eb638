import { text as readAll } from 'node:stream/consumers';
import type { Block, BlockRole } from '../src/content/types';
import { diagnoseSpelling } from '../src/rules/spelling';

const roles: BlockRole[] = ['prefix', 'stem', 'link', 'suffix', 'ending'];

function readBlock(field: string): Block {
  const [text, name, ...rest] = field.split(':').map(half => half.trim());
  if (!/^\p{L}+$/u.test(text) || !name || rest.length > 0) {
    throw new Error(`the block "${field.trim()}" is not letters:role`);
  }
  const role = roles.find(known => known === name);
  if (!role) {
    throw new Error(`the role "${name}" is not one of ${roles.join(', ')}`);
  }
  return { text, role };
}

function kindOf(line: string): string {
  const fields = line.split('\t');
  if (fields.length !== 2) {
    throw new Error(
      `expected one tab between the blocks and the written word, found ${
        fields.length - 1
      }`,
    );
  }
  const [blocks, written] = fields;
  if (!written.trim()) {
    throw new Error('the written word is missing');
  }
  return (
    diagnoseSpelling(blocks.split('+').map(readBlock), written)?.kind ?? 'other'
  );
}

/** Prints nothing unless every line is sound, so that answers match lines. */
async function main() {
  const input = (await readAll(process.stdin)).normalize('NFC');
  const lines = input.split('\n');
  while (lines.at(-1)?.trim() === '') {
    lines.pop();
  }
  const kinds = lines.map((line, index) => {
    try {
      return `${kindOf(line)}\n`;
    } catch (error) {
      throw new Error(`Line ${index + 1}: ${(error as Error).message}`);
    }
  });
  process.stdout.write(kinds.join(''));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
