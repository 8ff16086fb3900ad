import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { themes } from '../../../../src/app/styles/theme';
import type { Timetable } from '../../../../src/entities/timetable';
import { buildEvent, buildLesson, buildPeriodTimetable, buildTimetable, buildZoomRange } from '../../../builders';
import { pressButton } from '../../../editorDriver';
import { selectPickerOption } from '../../../picker';
import { renderApp } from '../../../renderApp';

const openZoomSheet = async (timetable: Timetable) => {
  const app = await renderApp({ timetables: [timetable] });
  await pressButton('Zoom');
  return app;
};

const openWithRanges = (...ranges: string[]) =>
  openZoomSheet(buildTimetable({ zoomRanges: ranges.map((range) => buildZoomRange(range)) }));

const chooseHour = async (edgeLabel: string, time: string) => {
  await pressButton(new RegExp(`^${edgeLabel},`));
  selectPickerOption(`${edgeLabel} hour`, time);
};

const chooseScale = (name: string) => userEvent.press(screen.getByRole('radio', { name }));

const getBlockHeight = (name: RegExp) => StyleSheet.flatten(screen.getByRole('button', { name }).props.style).height;

describe('editing', () => {
  it('adds the first range with one tap', async () => {
    const { getOpenTimetable } = await openZoomSheet(buildTimetable({ events: [buildEvent()] }));

    await pressButton('Zoom 9:00–11:00');
    await pressButton('Save');

    expect(getOpenTimetable().zoomRanges).toEqual([buildZoomRange('9:00-11:00')]);
  });

  it('saves an added range in order of time', async () => {
    const { getOpenTimetable } = await openWithRanges('14:00-16:00');

    await pressButton('Add hours');
    await pressButton('Save');

    expect(getOpenTimetable().zoomRanges).toEqual([buildZoomRange('8:00-10:00'), buildZoomRange('14:00-16:00')]);
  });

  it('changes the hours and the scale of a range', async () => {
    const { getOpenTimetable } = await openWithRanges('9:00-11:00');

    await chooseHour('Range 1 end', '13:00');
    await chooseScale('3×');
    await pressButton('Save');

    expect(getOpenTimetable().zoomRanges).toEqual([buildZoomRange('9:00-13:00', 3)]);
  });

  it('removes one range', async () => {
    const { getOpenTimetable } = await openWithRanges('9:00-11:00', '14:00-16:00');

    await pressButton('Remove Range 1');
    await pressButton('Save');

    expect(getOpenTimetable().zoomRanges).toEqual([buildZoomRange('14:00-16:00')]);
  });

  it('removes every range with Reset', async () => {
    const { getOpenTimetable } = await openWithRanges('9:00-11:00', '14:00-16:00');

    await pressButton('Reset');
    await pressButton('Save');

    expect(getOpenTimetable().zoomRanges).toEqual([]);
  });

  it('reopens with the saved ranges after changes are discarded', async () => {
    await openWithRanges('9:00-11:00');
    await chooseScale('3×');

    await pressButton('Cancel');
    await pressButton('Discard');
    await pressButton('Zoom');

    expect(screen.getByRole('radio', { name: '2×' })).toBeChecked();
  });

  it('disables "Add hours" when every hour is zoomed', async () => {
    await openWithRanges('8:00-18:00');

    expect(screen.getByRole('button', { name: 'Add hours' })).toBeDisabled();
  });

  it('marks a range that lies outside the visible hours', async () => {
    await openWithRanges('20:00-22:00');

    expect(screen.getByText('These hours are outside this view')).toBeOnTheScreen();
  });

  it('updates the preview before saving', async () => {
    await openZoomSheet(buildTimetable({ zoomRanges: [buildZoomRange('9:00-10:00', 1.5)] }));
    const preview = screen.getByTestId('zoom-preview', { includeHiddenElements: true });
    fireEvent(preview, 'layout', { nativeEvent: { layout: { width: 350 } } });

    await chooseScale('3×');

    const row = within(preview).getByTestId('zoomed-row', { includeHiddenElements: true });
    const { top: unzoomedHourHeight, height } = StyleSheet.flatten(row.props.style);
    expect(height).toBeCloseTo(3 * unzoomedHourHeight);
  });
});

describe('validation', () => {
  it('refuses overlapping ranges with the reason beside both', async () => {
    const { getOpenTimetable } = await openWithRanges('9:00-11:00', '14:00-16:00');

    await chooseHour('Range 1 end', '15:00');
    await pressButton('Save');

    expect(screen.getAllByText('Zoomed hours can’t overlap')).toHaveLength(2);
    expect(getOpenTimetable().zoomRanges[0]).toEqual(buildZoomRange('9:00-11:00'));
  });

  it('clears the overlap message when the other range is removed', async () => {
    await openWithRanges('9:00-11:00', '14:00-16:00');
    await chooseHour('Range 1 end', '15:00');
    await screen.findAllByRole('alert');

    await pressButton('Remove Range 2');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('accepts ranges that only touch', async () => {
    const { getOpenTimetable } = await openWithRanges('9:00-11:00', '14:00-16:00');

    await chooseHour('Range 1 end', '14:00');
    await pressButton('Save');

    expect(getOpenTimetable().zoomRanges[0]).toEqual(buildZoomRange('9:00-14:00'));
  });

  it('moves the end along with a start that passes it', async () => {
    const { getOpenTimetable } = await openWithRanges('9:00-11:00');

    await chooseHour('Range 1 start', '12:00');
    await pressButton('Save');

    expect(getOpenTimetable().zoomRanges).toEqual([buildZoomRange('12:00-14:00')]);
  });

  it('reports an end before the start', async () => {
    await openWithRanges('10:00-12:00');

    await chooseHour('Range 1 end', '9:00');

    expect(await screen.findByRole('alert')).toHaveTextContent('End after the start');
  });
});

describe('saving', () => {
  const saveSuggestedRange = async (timetable: Timetable) => {
    const app = await openZoomSheet(timetable);
    await pressButton(/^Zoom \d/);
    await pressButton('Save');
    return app;
  };

  it('works while the timetable is locked', async () => {
    const { getOpenTimetable } = await saveSuggestedRange(buildTimetable({ locked: true }));

    expect(getOpenTimetable().zoomRanges).toHaveLength(1);
  });

  it('adds no undo step', async () => {
    await saveSuggestedRange(buildTimetable());

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('highlights the toolbar button', async () => {
    await saveSuggestedRange(buildTimetable());

    const button = screen.getByRole('button', { name: 'Zoom', value: { text: 'On' } });
    expect(within(button).getByText('Zoom')).toHaveStyle({ color: themes.light.colors.accent });
  });

  it('enlarges the periods of the range in period display', async () => {
    await saveSuggestedRange(
      buildPeriodTimetable({ events: [buildLesson(1, 1), buildLesson(6, 6, { title: 'Art' })] }),
    );

    expect(getBlockHeight(/^Math/) / getBlockHeight(/^Art/)).toBeCloseTo(2, 1);
  });
});
