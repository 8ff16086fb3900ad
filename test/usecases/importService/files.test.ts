import { buildEvent, buildTimetable } from '../../builders';
import { buildListText } from '../../csvFiles';
import { createFakeFile } from '../../fakes/fakeFileSource';
import { buildShareFileText } from '../../shareFiles';
import { importBackup, importIntoEmptyApp } from './importDriver';

describe('a refused file', () => {
  test('gives the message and the cause, and writes nothing', async () => {
    const { result, writtenKeys } = await importIntoEmptyApp(createFakeFile(''));

    expect(result).toEqual({ ok: false, message: "This file isn't a timetable", cause: 'The file is empty.' });
    expect(writtenKeys).toEqual([]);
  });

  test('of 6 MB is not read', async () => {
    const file = createFakeFile(buildShareFileText(), 6_000_000);

    const { result } = await importIntoEmptyApp(file);

    expect(result.cause).toBe('It’s larger than 5 MB.');
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('that is not text names the encoding', async () => {
    expect((await importIntoEmptyApp(createFakeFile(null))).result.cause).toMatch('UTF-8');
  });

  test('in UTF-16 without a byte order mark says how to save it', async () => {
    const text = Buffer.from(buildListText('Math,Mon,9:00,10:00'), 'utf16le').toString();

    expect((await importIntoEmptyApp(createFakeFile(text))).result.cause).toMatch('save it again as “CSV UTF-8”');
  });

  test('whose timetable exceeds 1.5 MB names that limit', async () => {
    const events = Array.from({ length: 600 }, () => buildEvent({ notes: '한'.repeat(1000) }));

    expect((await importBackup(buildTimetable({ events }))).result.cause).toMatch('up to 1.5 MB');
  });

  test('of a newer version asks for an update', async () => {
    const { result } = await importIntoEmptyApp(createFakeFile(buildShareFileText({ formatVersion: 2 })));

    expect(result.message).toBe('Update Sketchweek to open this file');
  });
});

test('a spreadsheet gives a preview and writes nothing', async () => {
  const { result, writtenKeys } = await importIntoEmptyApp(createFakeFile(buildListText('Math,Mon,9:00,10:00')));

  expect(result.preview.schedule.candidates).toHaveLength(1);
  expect(writtenKeys).toEqual([]);
});

test('the temporary copy is deleted even if reading fails', async () => {
  const file = createFakeFile('{}');
  file.readText.mockRejectedValue(new Error('Read failed'));

  await expect(importIntoEmptyApp(file)).rejects.toThrow('Read failed');
  expect(file.deleteCopy).toHaveBeenCalled();
});
