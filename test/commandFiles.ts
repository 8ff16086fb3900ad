import addEventCommand from './fixtures/widgets/addEventCommand.json';

/** Writes a command file as Siri does: "Dentist" on Thursday 14:15–15:00 in the timetable "semester". */
export const queueCommand = (clients, overrides = {}) => {
  const command = { ...addEventCommand, ...overrides };
  clients.widgetStorage.commandFiles.set(`${command.eventId}.json`, JSON.stringify(command));
  return command;
};
