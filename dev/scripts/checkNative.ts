import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

// Checks what can be checked of the phone builds without a platform SDK.

const OUTPUT_DIRECTORY = 'build/native';
const MAX_BYTECODE_BYTES = 8_000_000;
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e', 'bench'];
const HERMESC_PATHS: Record<string, string> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

type Platform = 'android' | 'ios';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, unknown> }>;
  project: Record<Platform, unknown>;
}

function runReactNative(args: string[]): string {
  const cliPath = require.resolve('react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...args], { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
}

function checkAutolinking(platform: Platform, { dependencies, project }: AutolinkingConfig): void {
  if (!project[platform]) throw new Error(`No native project found for platform=${platform}`);
  const packageNames = Object.keys(dependencies);
  const unlinkedNames = packageNames.filter((name) => !dependencies[name].platforms[platform]);
  if (unlinkedNames.length > 0) throw new Error(`Not autolinked on platform=${platform}: ${unlinkedNames.join(', ')}`);
  console.log(`${platform}: ${packageNames.length} native packages autolink`);
}

function checkCodegen(platform: Platform): void {
  runReactNative([
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    path.join(OUTPUT_DIRECTORY, `codegen-${platform}`),
  ]);
  console.log(`${platform}: codegen succeeded`);
}

function checkBundle(platform: Platform): string {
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

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sources
    .map((source) => path.relative('.', source))
    .filter((source) => DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]) || /\.test\.tsx?$/.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The bundle for platform=${platform} contains development code: ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: the release bundle has ${sources.length} modules and no development code`);
  return bundlePath;
}

function checkBytecode(platform: Platform, bundlePath: string): void {
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const hermescPath = path.join('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]);
  // These are the flags of a release build, which moves the debug information into a source map.
  execFileSync(hermescPath, ['-emit-binary', '-O', '-output-source-map', '-w', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  const sizeBytes = statSync(bytecodePath).size;
  if (sizeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(
      `Bytecode for platform=${platform} has sizeBytes=${sizeBytes}, expected at most ${MAX_BYTECODE_BYTES}`
    );
  }
  console.log(`${platform}: Hermes bytecode is ${(sizeBytes / 1e6).toFixed(2)} MB`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const autolinkingConfig: AutolinkingConfig = JSON.parse(runReactNative(['config']));
for (const platform of ['android', 'ios'] as const) {
  checkAutolinking(platform, autolinkingConfig);
  checkCodegen(platform);
  checkBytecode(platform, checkBundle(platform));
}
