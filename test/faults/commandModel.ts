import fc from 'fast-check';
import { readInstallData } from '../builders/backups';
import { createFaultInjector } from './faultInjector';
import { launchApp } from './install';
import { expectInvariants } from './invariants';

/** The commands' `real` argument: one install, and the app process that runs on it. */
export async function launchDevice(fakes) {
  const injector = createFaultInjector(fakes);
  return { fakes, injector, dependencies: await launchApp(injector.adapters) };
}

/**
 * `data` is what a backup holds, so a restore rolls it back. `orderIdsByNumber` has every number that this install
 * has issued or restored.
 */
export function createModel() {
  return { data: { parties: [], orders: [] }, orderIdsByNumber: new Map(), backup: null };
}

/** Returns the arbitrary of a command whose `run(model, device, input)` is followed by a check of the invariants. */
export function defineCommand(name, run, { inputArbitraries = {}, check = () => true } = {}) {
  return fc.record({ index: fc.nat(20), ...inputArbitraries }).map((input) => ({
    check,
    async run(model, device) {
      device.dependencies.clock.advanceTime(1000);
      await run(model, device, input);
      await expectInvariants(model, device.dependencies);
    },
    toString: () => `${name}(${JSON.stringify(input)})`,
  }));
}

/** `run(dependencies, record, input, model)` receives one of the model's `parties` or `orders`. */
function defineRecordCommand(collectionName, name, inputArbitraries, run) {
  function runOnRecord(model, { dependencies }, input) {
    const records = model.data[collectionName];
    return run(dependencies, records[input.index % records.length], input, model);
  }
  return defineCommand(name, runOnRecord, { inputArbitraries, check: ({ data }) => data[collectionName].length > 0 });
}

/** Returns whether `operation` took effect. Unless `isAllowed`, it must be refused and must change nothing. */
export async function runIfAllowed(dependencies, isAllowed, operation) {
  if (isAllowed) {
    await operation();
  } else {
    const previousData = await readInstallData(dependencies);
    await expect(operation()).rejects.toMatchObject({ name: 'AppError' });
    expect(await readInstallData(dependencies)).toEqual(previousData);
  }
  return isAllowed;
}

export function definePartyCommand(name, inputArbitraries, run) {
  return defineRecordCommand('parties', name, inputArbitraries, run);
}

export function defineOrderCommand(name, inputArbitraries, run) {
  return defineRecordCommand('orders', name, inputArbitraries, run);
}
