import { isDeepStrictEqual } from 'node:util';
import { readInstallData } from '../builders/backups';
import { createFaultInjector } from './faultInjector';
import { createInstall, exportDiskImage, launchApp, runInProcess } from './install';
import { listStorageViolations, listUuids, normalizeData } from './storedData';

/** Runs `setUp` on a new install. Returns its result as `fixture`, and the disk that every run starts from. */
export async function prepareScenario(setUp) {
  const fakes = await createInstall();
  const { fixture, knownUuids } = await runInProcess(fakes, async (dependencies) => ({
    fixture: await setUp(dependencies),
    knownUuids: new Set(listUuids(await readInstallData(dependencies))),
  }));
  return { fixture, knownUuids, diskImage: await exportDiskImage(fakes) };
}

/** Runs `steps` until one rejects, terminates the process, launches again, and reads what the app then has. */
async function runScenario({ diskImage, fixture, knownUuids = new Set(), failsLaunch }, steps, fault) {
  const fakes = await createInstall(diskImage);
  const injector = createFaultInjector(fakes);
  let completedStepCount = 0;
  try {
    if (failsLaunch) injector.armFault(fault);
    const dependencies = await launchApp(injector.adapters);
    if (!failsLaunch) injector.armFault(fault);
    for (const runStep of steps) {
      await runStep(dependencies, fixture);
      completedStepCount += 1;
    }
  } catch (error) {
    if (!fault) throw error;
  }
  await injector.terminateProcess();
  return runInProcess(fakes, async (dependencies) => ({
    completedStepCount,
    operationNames: injector.getOperationNames(),
    data: normalizeData(await readInstallData(dependencies), knownUuids),
    violations: await listStorageViolations(dependencies),
  }));
}

/** `expectedData[n]` is the data after `n` steps without a fault. */
function findAtomicityViolation({ data, completedStepCount }, expectedData, faultKind) {
  const matchesStepCount = (stepCount) => isDeepStrictEqual(data, expectedData[stepCount]);
  if (matchesStepCount(completedStepCount)) return null;
  // A killed process reports nothing, so its step may have committed. After a full disk, the agent sees the outcome.
  if (matchesStepCount(completedStepCount + 1)) return faultKind === 'kill' ? null : 'a committed step was rejected';
  return `the data is neither before nor after a step, with completedStepCount=${completedStepCount}`;
}

/**
 * Fails each storage operation of `scenario.steps` in turn, and returns a description of every violation. Each step is
 * `(dependencies, fixture) => Promise` and must be atomic. With `failsLaunch`, the start-up's operations fail too.
 */
export async function findFaultViolations(scenario, faultKind) {
  const { steps = [] } = scenario;
  const cleanRuns = [];
  for (let stepCount = 0; stepCount <= steps.length; stepCount++) {
    cleanRuns.push(await runScenario(scenario, steps.slice(0, stepCount), null));
  }
  const expectedData = cleanRuns.map(({ data }) => data);
  const { operationNames } = cleanRuns.at(-1);
  if (steps.length > 0 && isDeepStrictEqual(expectedData[0], expectedData.at(-1))) {
    throw new Error('scenario.steps changes no data, so no fault could be detected');
  }

  const violations = cleanRuns.flatMap((run) => run.violations);
  for (const [operationIndex, operationName] of operationNames.entries()) {
    const run = await runScenario(scenario, steps, { kind: faultKind, operationIndex });
    const runViolations = [findAtomicityViolation(run, expectedData, faultKind), ...run.violations].filter(Boolean);
    violations.push(
      ...runViolations.map((violation) => `operation ${operationIndex} (${operationName}): ${violation}`)
    );
  }
  return violations;
}
