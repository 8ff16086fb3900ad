import { springSemester } from '../dev/samples/springSemester';
import { buildYear11 } from '../dev/samples/year11';
import { assignToAllWidgets } from '../src/entities/widgetTimetable';
import { buildPreset } from '../test/builders';
import { buildListText } from '../test/csvFiles';
import { expectNoSeriousFinding } from './support/axe';
import { getButton, importFile, tapButton } from './support/controls';
import { expect, test } from './support/fixtures';

const year11 = buildYear11(new Date(2027, 2, 10));

const importAmbiguousFile = async (page) => {
  await importFile(page, buildListText('Math,05/04/2027,9:00,10:00', 'Art,06/04/2027,soon,'));
  await getButton(page, 'Import').waitFor();
};
const answerQuestion = (page) => page.getByRole('radio', { name: /^Month first/ }).tap();
const showOmissions = (page) => page.getByRole('radio', { name: /^Left out/ }).tap();

const importInvalidFile = async (page) => {
  await importFile(page, 'Hello');
  await getButton(page, 'Choose another file').waitFor();
};

const openNewPeriods = async (page) => {
  await page.getByRole('textbox', { name: 'Name' }).fill('Year 10');
  await page.getByRole('radio', { name: 'Periods' }).tap();
  await tapButton(page, 'Next');
};

const clearName = (page) => page.getByRole('textbox', { name: 'Name' }).clear();

const leaveChangedForm = (page) => tapButton(page, 'Back');

const pressBackButton = (page) => page.keyboard.press('Escape');

/** A route starts on the grid of `timetable`, or on the switcher. A step is a function, or the name of a button. */
const ROUTES = {
  'the grid, its zoom sheet and the drawer': { timetable: springSemester, steps: ['Zoom', pressBackButton, 'Menu'] },
  'the editor of an event': { timetable: springSemester, steps: [/^Design Studio, Tuesday/, 'Apply to group…'] },
  'the locked grid and the details of an event': {
    timetable: springSemester,
    steps: ['Lock', /^Design Studio, Tuesday/],
  },
  'the zoomed hours and the discard dialog': { timetable: springSemester, steps: ['Zoom', /^Zoom \d/, 'Cancel'] },
  'the scope dialog and a snackbar': { timetable: year11, steps: [/^Math, Monday/, 'Delete', 'All weeks'] },
  'the editor of a new lesson': { timetable: year11, steps: ['Add', 'Custom color', /^Dates/, /^Alert 1/] },
  'the alerts and the periods': {
    timetable: year11,
    steps: ['Timetable settings', /^Alerts/, 'Back', /^Periods/, /^Period 1/, pressBackButton, /^Different times/],
  },
  'the rotation and the term': {
    timetable: year11,
    steps: ['Timetable settings', /^Rotating weeks/, /^Copy a week/, pressBackButton, 'Back', /^Term/, /^First day/],
  },
  'an invalid form and its discard dialog': {
    timetable: year11,
    steps: ['Timetable settings', clearName, leaveChangedForm],
  },
  'the rebuild dialog': { timetable: year11, steps: ['Timetable settings', /^Periods/, 'Decrease Periods', 'Save'] },
  'the locked forms': {
    timetable: year11,
    locked: true,
    steps: ['Timetable settings', /^Periods/, 'Back', /^Days off/],
  },
  'the days off': { timetable: year11, steps: ['Timetable settings', /^Days off/, 'Add days off'] },
  'the share screens': {
    timetable: springSemester,
    steps: ['Share', 'Print', 'Back', 'Image', 'Back', 'Calendar export'],
  },
  'the calendar sheet and the removal dialog': {
    timetable: year11,
    steps: ['Share', 'Calendar export', 'Add to calendar', 'Add', /^Remove from calendar/],
  },
  'the presets': { timetable: springSemester, steps: ['Menu', 'Presets', 'Add preset'] },
  'the settings': {
    steps: [
      'Settings',
      /^First day of week/,
      /^Widgets/,
      'Back',
      /^Diagnostics/,
      'Back',
      'About',
      'Licenses',
      /^Pretendard/,
    ],
  },
  'the timetable menu': {
    steps: ['Options for Spring semester', 'Rename', 'Cancel', 'Options for Spring semester', 'Delete'],
  },
  'the new timetable screens': { steps: ['New timetable', openNewPeriods] },
  'the comparison': { steps: ['Compare', 'Find free time'] },
  'the import preview': { steps: [importAmbiguousFile, answerQuestion, showOmissions] },
  'the refusal of a file': { steps: [importInvalidFile] },
};

/** Resolves when `step` has changed what a screen reader would find. */
const runStep = async (page, step) => {
  const getAccessibilityTree = () => page.locator('body').ariaSnapshot();
  const previousTree = await getAccessibilityTree();
  await (typeof step === 'function' ? step(page) : tapButton(page, step));
  await expect.poll(getAccessibilityTree).not.toBe(previousTree);
};

test.use({ reducedMotion: 'reduce' });

test('axe finds nothing serious on the first launch', async ({ page, openApp }) => {
  await openApp();

  await expectNoSeriousFinding(page);
});

test('axe finds nothing serious on the card of an unreadable record', async ({ page, openApp }) => {
  await page.addInitScript(() => localStorage.setItem('timetable/corrupt', '{'));
  await openApp();
  await getButton(page, 'Share raw data').waitFor();

  await expectNoSeriousFinding(page);
});

test('axe finds nothing serious after a failed load', async ({ page, openApp }) => {
  await page.addInitScript(() => {
    const listKeys = Object.keys;
    Object.keys = (object) => {
      if (object === localStorage) throw new Error('localStorage is unavailable');
      return listKeys(object);
    };
  });
  await openApp();
  await getButton(page, 'Retry').waitFor();

  await expectNoSeriousFinding(page);
});

for (const [routeName, { timetable, locked = false, steps }] of Object.entries(ROUTES)) {
  test(`axe finds nothing serious in ${routeName}`, async ({ page, openApp }) => {
    const lastOpenedTimetableId = timetable?.id ?? null;
    const settings = { lastOpenedTimetableId, widgetTimetable: assignToAllWidgets(springSemester.id) };
    await openApp({ timetables: [springSemester, { ...year11, locked }], presets: [buildPreset()], settings });

    for (const step of steps) {
      await runStep(page, step);
      if (step !== 'Back') await test.step(`after ${step.name ?? step}`, () => expectNoSeriousFinding(page));
    }
  });
}
