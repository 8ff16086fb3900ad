import { screen } from '@testing-library/react-native';
import { Rect, Text } from 'react-native-svg';

import { TimetableMiniature } from '../../../src/app/components/TimetableMiniature';
import { listTitleLines } from '../../../src/app/components/TimetableMiniature/titleLines';
import type { Timetable } from '../../../src/entities/timetable';
import { buildEvent, buildPeriodPlan, buildPeriodTimetable, buildTimetable, type StoredData } from '../../builders';
import { renderComponent } from '../../renderComponent';
import { buildBlockDayPlan, buildRotatingTimetable } from '../../weekBuilders';

const renderMiniature = (timetable: Timetable, storedData?: StoredData) =>
  renderComponent(<TimetableMiniature timetable={timetable} width={300} height={420} />, storedData);

const listTexts = () => screen.UNSAFE_getAllByType(Text).map((text) => text.props.children);

describe('TimetableMiniature', () => {
  it('draws a block in the color of each visible event', async () => {
    await renderMiniature(buildTimetable({ events: [buildEvent({ color: '#D5384E' }), buildEvent({ day: 6 })] }));

    expect(screen.UNSAFE_getAllByType(Rect).map((block) => block.props.fill)).toEqual(['#D5384E']);
  });

  it('draws only the events of the current rotation week', async () => {
    const events = [buildEvent({ color: '#D5384E', weeks: [0] }), buildEvent({ weeks: [1] })];
    await renderMiniature(buildRotatingTimetable({ events }));

    expect(screen.UNSAFE_getAllByType(Rect).map((block) => block.props.fill)).toEqual(['#D5384E']);
  });

  it('orders the days from the first day of the week', async () => {
    await renderMiniature(buildTimetable({ days: [0, 1, 5] }), { settings: { weekStart: 1 } });

    expect(listTexts()).toEqual(['M', 'F', 'S']);
  });

  it('hatches the periods that do not run on a day', async () => {
    await renderMiniature(buildPeriodTimetable({ periodPlan: buildBlockDayPlan() }));

    expect(screen.getAllByTestId('idle-period', { includeHiddenElements: true })).toHaveLength(4);
  });

  it('draws the lunch of the regular day when another day has its own times', async () => {
    const periods = [
      { index: 3, startMin: 540, endMin: 600 },
      { index: 4, startMin: 660, endMin: 720 },
    ];
    const periodPlan = buildPeriodPlan({ daySchedules: [{ days: [3], periods }] });

    await renderMiniature(buildPeriodTimetable({ periodPlan }));

    expect(screen.UNSAFE_getAllByType(Rect)).toHaveLength(1);
  });

  it('labels the periods in period display', async () => {
    const periodPlan = buildPeriodPlan({ count: 2, labels: [{ index: 1, label: 'Reg' }] });

    await renderMiniature(buildPeriodTimetable({ days: [1], periodPlan }));

    expect(listTexts()).toEqual(['M', 'Reg', '2']);
  });
});

describe('listTitleLines', () => {
  it('wraps between words', () => {
    expect(listTitleLines('Linear Algebra', 10, 50, 3)).toEqual(['Linear', 'Algebra']);
  });

  it('ends a cut title in an ellipsis', () => {
    expect(listTitleLines('Linear Algebra', 10, 50, 1)).toEqual([expect.stringMatching(/^Linear.*…$/)]);
  });

  it('does not cut inside an emoji', () => {
    expect(listTitleLines('Trip 👩‍👩‍👧‍👦', 10, 70, 1)).toEqual(['Trip…']);
  });

  it('keeps the first line when nothing of the second fits', () => {
    expect(listTitleLines('Trip 👩‍👩‍👧‍👦', 10, 30, 2)).toEqual(['Trip', '…']);
  });

  it('gives no lines when only a few letters fit', () => {
    expect(listTitleLines('Linear Algebra', 10, 15, 3)).toEqual([]);
  });

  it('gives no lines when the block is too short', () => {
    expect(listTitleLines('Art', 10, 50, 0)).toEqual([]);
  });
});
