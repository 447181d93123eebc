import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';

export const OUTPUT_DIRECTORY = 'build/native';
export const MAX_BYTECODE_BYTES = 8_000_000;
export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

const HERMESC_PATHS: Record<string, string> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export function runReactNative(args: string[]): string {
  const cliPath = require.resolve('react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...args], { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
}

/** Writes the release bundle and its source map. */
export function buildBundle(platform: Platform) {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const outputArgs = ['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath];
  runReactNative([
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
    ...outputArgs,
  ]);
  return { bundlePath, sourceMapPath };
}

/** Returns the size of the Hermes bytecode in bytes. */
export function compileBytecode(platform: Platform, bundlePath: string): number {
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const hermescPath = path.join('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]);
  // These are the flags of a release build, which moves the debug information into a source map.
  execFileSync(hermescPath, ['-emit-binary', '-O', '-output-source-map', '-w', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  return statSync(bytecodePath).size;
}
