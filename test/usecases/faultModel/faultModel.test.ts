import fc from 'fast-check';

import { launchAndSync, waitForSyncs } from '../../alertServices';
import { createFakeClients } from '../../fakes';
import { createFakeKeyValueStore } from '../../fakes/fakeKeyValueStore';
import { createDevice } from './device';
import { clearFailures, deviceOperations, enterForeground } from './deviceOperations';
import { inputArbitrary, pickItem } from './inputs';
import { userOperations } from './userOperations';

const ROUND_COUNT = 50;
/** Of each round. */
const FAULTY_OPERATION_COUNT = 195;
const HEALTHY_OPERATION_COUNT = 5;

const runUserOperation = (device, input) =>
  pickItem(Object.values(userOperations), input.operationIndex)(device, input);

/** User operations do not wait, so they overlap the writes and syncs of those before them. */
const runAnyOperation = async (device, input) => {
  if (input.isUserOperation) return runUserOperation(device, input);
  await waitForSyncs();
  await pickItem(Object.values(deviceOperations), input.operationIndex)(device, input);
  await waitForSyncs();
};

const recoverFromFailures = async (device) => {
  await waitForSyncs();
  clearFailures(device.clients);
  await device.services.storageService.retryUnreadableRecords();
  await enterForeground(device);
  await waitForSyncs();
};

/** A second device, with a copy of the storage and no other state, computes everything from scratch. */
const launchReference = async ({ keyValueStore, clock, deviceSettings }) => {
  const storageCopy = createFakeKeyValueStore(Object.fromEntries(keyValueStore.items));
  const clients = { ...createFakeClients(), deviceSettings, keyValueStore: storageCopy };
  clients.clock.setNow(clock.getNow());
  const reference = await launchAndSync(clients);
  await reference.widgetService.syncWidgets();
  return reference;
};

const expectNoLostEdit = (device) => {
  for (const { loaded, expected } of device.loads.splice(0)) expect(loaded).toEqual(expected);
  expect(new Set(device.listTimetables())).toEqual(new Set(device.savedTimetables.values()));
};

const expectAgreement = async ({ clients, services, listTimetables }) => {
  const reference = await launchReference(clients);
  expect(reference.listTimetables()).toEqual(listTimetables());
  expect(reference.settingsService.store.getState()).toEqual(services.settingsService.store.getState());
  expect(reference.presetService.store.getState()).toEqual(services.presetService.store.getState());
  expect([...clients.alertScheduler.pending.keys()].sort()).toEqual([...reference.scheduler.pending.keys()].sort());
  expect(clients.widgetStorage.readSnapshot()).toEqual(reference.clients.widgetStorage.readSnapshot());
  expect(clients.widgetStorage.commandFiles.size).toBe(0);
};

test('10,000 operations with failures and restarts lose no saved edit, and storage, alerts and widgets agree', async () => {
  const roundLength = FAULTY_OPERATION_COUNT + HEALTHY_OPERATION_COUNT;
  const inputs = fc.sample(inputArbitrary, ROUND_COUNT * roundLength);
  const device = createDevice();
  await device.restart();

  while (inputs.length > 0) {
    for (const input of inputs.splice(0, FAULTY_OPERATION_COUNT)) await runAnyOperation(device, input);
    await recoverFromFailures(device);
    // No sync is requested after these, so the services' own subscriptions must keep everything in agreement.
    for (const input of inputs.splice(0, HEALTHY_OPERATION_COUNT)) runUserOperation(device, input);
    await waitForSyncs();
    await device.clients.clock.runTimers();

    expectNoLostEdit(device);
    await expectAgreement(device);
  }
}, 180_000);
