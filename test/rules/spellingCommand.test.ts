import { spawnSync } from 'node:child_process';

const mistakes = input =>
  spawnSync(process.execPath, ['--import', 'tsx', 'tools/mistakes.ts'], {
    input,
    encoding: 'utf8',
  });

test('prints one kind a line, whatever the line ends, spaces and umlauts', () => {
  const input = [
    '\uFEFFver:prefix+kauf:stem+en:ending\tferkaufen\n',
    ' Ma\u0308us : stem + e:ending \t Meuse \r\n',
    'Tür:stem\ttu\u0308r\r\n',
    'Wolke:stem\tWokle\r\n\r\n',
  ].join('');
  expect(mistakes(input)).toMatchObject({
    status: 0,
    stdout: 'prefix\nderive\ncapital\nother\n',
  });
});

test.each([
  [
    'Wald:stem Walt',
    'expected one tab between the blocks and the written word, found 0',
  ],
  ['Wald:stem\t ', 'the written word is missing'],
  ['Wald\tWalt', 'the block "Wald" is not letters:role'],
  [
    'Wald:root\tWalt',
    'the role "root" is not one of prefix, stem, link, suffix, ending',
  ],
])('refuses %j and prints no kinds', (line, cause) => {
  expect(mistakes(`Wald:stem\twald\n${line}\n`)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: `Line 2: ${cause}\n`,
  });
});
