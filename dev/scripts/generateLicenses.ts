// Writes app/assets/licenses.json: the licences of the direct dependencies and the fonts, which the About page shows.
// Run `npx tsx dev/scripts/generateLicenses.ts` after changing `dependencies` in package.json.

import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dependencies } from '../../package.json';

const FONT_NAMES = ['Raleway', 'Roboto'];

/** Drops horizontal rules and joins hard-wrapped lines, so that paragraphs fit a phone's width. */
function readParagraphs(path: string): string {
  const paragraphs = readFileSync(path, 'utf8')
    .replace(/^ *[-=*_]{4,} *$/gm, '')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

function describePackage(name: string) {
  const directory = `node_modules/${name}`;
  const { license, author } = JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readParagraphs(`${directory}/${fileName}`)
    : [author?.name ?? author, `https://spdx.org/licenses/${license}`].filter(Boolean).join('\n\n');
  return { id: name, license, text };
}

const entries = [
  ...FONT_NAMES.map((id) => ({ id, license: 'OFL-1.1', text: readParagraphs(`app/assets/fonts/${id}-OFL.txt`) })),
  ...Object.keys(dependencies).map(describePackage),
];
writeFileSync('app/assets/licenses.json', `${JSON.stringify(entries, null, 2)}\n`);
