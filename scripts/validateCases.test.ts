import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const CASE = {
  id: 'effusion',
  algorithm: 'shock',
  findings: { chamberCollapse: true, ivc: 'small_collapsing' },
  expectedProfileIds: ['tamponade'],
};

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'cases-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function runScript(fileText: string, ...flags: string[]) {
  const filePath = join(temporaryDirectory, 'cases.json');
  writeFileSync(filePath, fileText);
  const scriptPath = join(__dirname, 'validateCases.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, filePath, ...flags], {
    encoding: 'utf8',
  });
}

test('prints the summary by default', () => {
  expect(runScript(JSON.stringify([CASE])).stdout).toMatch('Ranked first: 1 of 1');
});

test('--json prints only the rankings, likely profiles first', () => {
  expect(JSON.parse(runScript(JSON.stringify([CASE]), '--json').stdout)).toEqual([
    {
      id: 'effusion',
      rankedProfileIds: ['tamponade', 'hypovolemia'],
      likelyProfileIds: ['tamponade'],
    },
  ]);
});

test('invalid JSON exits with status 1 and an error', () => {
  const { status, stdout, stderr } = runScript('[{');
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toMatch(/^Invalid JSON/);
});
