import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const WINDOWS_1252_FILE = Buffer.from('code;name;price\nA1;Tiramis\xF9;1,50\nA2;Oil;on request', 'latin1');

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'import-dry-run-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function runDryRun(content, ...options) {
  const filePath = path.join(directory, 'list.csv');
  writeFileSync(filePath, content);
  return spawnSync('npm', ['run', '--silent', 'import:dry-run', '--', filePath, ...options], { encoding: 'utf8' });
}

test('prints the products and the skipped rows as JSON', () => {
  expect(JSON.parse(runDryRun(WINDOWS_1252_FILE, '--encoding', 'windows-1252').stdout)).toEqual({
    products: [{ code: 'A1', name: 'Tiramisù', category: null, unitPriceCents: 150, unit: '', vatPercent: 22 }],
    skippedRows: [{ rowNumber: 3, reason: '“on request” is not a price' }],
  });
});

test('exits 1 with the cause when the app would ask', () => {
  expect(runDryRun(WINDOWS_1252_FILE)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('not UTF-8'),
  });
});
