import fc from 'fast-check';

import { DIAGNOSTICS_RECORD, getTimetableKey } from '../../src/repositories/recordTypes';
import { buildEvent, buildTimetable } from '../builders';
import { createFakeClients } from '../fakes';
import { launchServices, loadServices } from '../loadServices';

const loadWithOneEntry = async () => {
  const services = await loadServices();
  services.diagnosticsService.recordError('render', new TypeError('failed'));
  await services.storageService.waitUntilSaved();
  return services;
};

describe('recording', () => {
  it('stores the time, the operation, the error name and the stack frames', async () => {
    const { diagnosticsService, clock } = await loadWithOneEntry();

    expect(diagnosticsService.store.getState()).toEqual([
      {
        time: clock.getNow().toISOString(),
        operation: 'render',
        errorName: 'TypeError',
        stackFrames: expect.arrayContaining([expect.stringContaining('diagnosticsService.test')]),
      },
    ]);
  });

  it('keeps the newest 200 entries', async () => {
    const { diagnosticsService } = await loadServices();
    const operations = Array.from({ length: 205 }, (_, index) => `operation-${index}`);

    for (const operation of operations) diagnosticsService.recordError(operation, new Error());

    expect(diagnosticsService.store.getState().map((entry) => entry.operation)).toEqual(operations.slice(5));
  });

  it('keeps the entries after a restart', async () => {
    const { clients } = await loadWithOneEntry();

    const restarted = await launchServices(clients);

    expect(restarted.diagnosticsService.store.getState()).toHaveLength(1);
  });
});

describe('opting out', () => {
  it('removes the entries from storage', async () => {
    const { clients, settingsService, storageService } = await loadWithOneEntry();

    settingsService.updateSettings({ diagnostics: false });
    await storageService.waitUntilSaved();

    expect(clients.keyValueStore.items.get(DIAGNOSTICS_RECORD.key)).not.toContain('render');
  });

  it('stops recording', async () => {
    const { diagnosticsService } = await loadServices({ settings: { diagnostics: false } });

    diagnosticsService.recordError('render', new Error());

    expect(diagnosticsService.store.getState()).toEqual([]);
  });

  it('discards an error that occurred before the settings were loaded', async () => {
    const clients = createFakeClients({ settings: { diagnostics: false } });
    clients.keyValueStore.items.set(getTimetableKey('damaged'), '{');

    const { diagnosticsService } = await launchServices(clients);

    expect(diagnosticsService.store.getState()).toEqual([]);
  });
});

describe('the user’s text', () => {
  const PRIVATE_TEXT = 'Therapy';
  // Notes can have several lines, and a line can look like a stack frame.
  const privateTextArbitrary = fc
    .array(fc.constantFrom(PRIVATE_TEXT, '', `at ${PRIVATE_TEXT}`, `    at ${PRIVATE_TEXT} (Room:10:30)`))
    .map((lines) => lines.join('\n'));

  it.each<[string, (text: string) => unknown]>([
    ['the message of an error', (text) => new Error(text)],
    ['the cause of an error', (text) => new Error('failed', { cause: new Error(text) })],
    ['a property of an error', (text) => Object.assign(new Error('failed'), { title: text })],
    ['a thrown string', (text) => text],
    ['a thrown object', (text) => ({ name: text, message: text, stack: text })],
  ])('does not reach an entry through %s', async (_source, createError) => {
    const { diagnosticsService } = await loadServices();

    fc.assert(
      fc.property(privateTextArbitrary, (text) => {
        diagnosticsService.recordError('render', createError(text));

        expect(JSON.stringify(diagnosticsService.store.getState().at(-1))).not.toContain(PRIVATE_TEXT);
      }),
    );
  });

  it.each(['title', 'notes', 'location'])(
    'does not reach an entry through the %s of a damaged record',
    async (field) => {
      const timetable = buildTimetable({ events: [buildEvent({ [field]: PRIVATE_TEXT })] });
      const clients = createFakeClients({ timetables: [timetable] });
      const { items } = clients.keyValueStore;
      const key = getTimetableKey(timetable.id);
      // Without its quotes the text is a syntax error, and the parser's message quotes it.
      items.set(key, items.get(key)!.replace(`"${PRIVATE_TEXT}"`, PRIVATE_TEXT));

      const entries = (await launchServices(clients)).diagnosticsService.store.getState();

      expect(entries).toHaveLength(1);
      expect(JSON.stringify(entries)).not.toContain(PRIVATE_TEXT);
    },
  );
});
