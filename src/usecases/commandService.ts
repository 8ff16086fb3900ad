import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Clients } from '../clients';
import { createCommandEvent } from '../entities/commandEvent';
import { addEvents } from '../entities/eventEdits';
import { type AddEventCommand, parseCommandFile } from '../formats/commandFile';
import type { EditService } from './editService';
import type { PersistedStores } from './persistedStores';
import { createSerialRunner } from './serialRunner';
import type { StorageService } from './storageService';
import { selectTimetable } from './timetableStore';

type CommandState = {
  /** The last command that added an event, until a screen has announced it. */
  appliedCommand: AddEventCommand | null;
  /** In the user's words, oldest first, until the user dismisses them. */
  refusalMessages: string[];
};

export type CommandService = {
  store: StoreApi<CommandState>;
  /** Applies the command files that Siri has queued. It does nothing until the stored data has loaded. */
  applyCommands: () => Promise<void>;
  clearAppliedCommand: () => void;
  dismissOldestRefusal: () => void;
};

type Dependencies = Pick<Clients, 'clock' | 'widgetStorage'> & {
  stores: PersistedStores;
  editService: EditService;
  storageService: StorageService;
};

export const createCommandService = ({
  stores,
  editService,
  storageService,
  clock,
  widgetStorage,
}: Dependencies): CommandService => {
  const { timetableStore, settingsService, presetService, diagnosticsService } = stores;
  const store = createStore<CommandState>(() => ({ appliedCommand: null, refusalMessages: [] }));
  // A file that is not deleted yet must not restore an event that the user has since removed.
  const handledFileNames = new Set<string>();
  const listUndeletedNames = (): string[] => settingsService.store.getState().undeletedCommandFileNames;
  const isHandled = (name: string): boolean => handledFileNames.has(name) || listUndeletedNames().includes(name);

  const reportRefusal = (message: string): void =>
    store.setState(({ refusalMessages }) => ({ refusalMessages: [...refusalMessages, message] }));

  const applyCommand = (command: AddEventCommand): void => {
    const { timetableId, eventId, title } = command;
    const findCommandEvent = () =>
      selectTimetable(timetableStore.getState(), timetableId)?.events.find(({ id }) => id === eventId);
    if (findCommandEvent()) return;

    const result = editService.applyEdit(timetableId, 'Add event', (timetable) =>
      addEvents(timetable, [
        {
          id: eventId,
          ...createCommandEvent(timetable, command),
          createdAt: clock.getNow().toISOString(),
        },
      ]),
    );
    if (!result.ok) return reportRefusal(`Couldn’t add “${title}”. ${result.message}`);

    const event = findCommandEvent();
    if (event) presetService.recordUse(event);
    store.setState({ appliedCommand: command });
  };

  const deleteFiles = async (names: string[]): Promise<void> => {
    const undeletedCommandFileNames: string[] = [];
    for (const name of names) {
      await widgetStorage.deleteCommandFile(name).catch((error: unknown) => {
        diagnosticsService.recordError('commands.delete', error);
        undeletedCommandFileNames.push(name);
      });
    }
    if (!shallow(undeletedCommandFileNames, listUndeletedNames())) {
      settingsService.updateSettings({ undeletedCommandFileNames });
    }
  };

  const applyCommandFiles = async (): Promise<void> => {
    if (!storageService.isLoaded()) return;

    const files = await widgetStorage.listCommandFiles();
    for (const { name, text } of files.filter((file) => !isHandled(file.name))) {
      const command = parseCommandFile(text);
      // The file waits until the user has recovered or deleted that timetable.
      if (command && storageService.isTimetableUnreadable(command.timetableId)) continue;

      handledFileNames.add(name);
      if (command) applyCommand(command);
      else reportRefusal('Couldn’t read an event from Siri. Add it again');
    }

    // Until the timetable is saved, the file is the only copy of its event.
    const handledNames = files.map(({ name }) => name).filter(isHandled);
    if (handledNames.length > 0 && (await storageService.waitUntilSaved())) await deleteFiles(handledNames);
  };

  const applyCommands = createSerialRunner(applyCommandFiles, (error) =>
    diagnosticsService.recordError('commands.apply', error),
  );
  // The load, a retried write and a recovered timetable each change this store, and each can unblock a command.
  storageService.store.subscribe(applyCommands);

  return {
    store,
    applyCommands,
    clearAppliedCommand: () => store.setState({ appliedCommand: null }),
    dismissOldestRefusal: () =>
      store.setState(({ refusalMessages }) => ({ refusalMessages: refusalMessages.slice(1) })),
  };
};
