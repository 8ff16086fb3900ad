import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Dimensions, StyleSheet } from 'react-native';

import { PagePreview } from '../../../src/app/components/PagePreview';
import { layoutPage } from '../../../src/app/components/TimetablePage/pageLayout';
import { buildTimetable } from '../../builders';

const layout = layoutPage(buildTimetable(), { width: 900, height: 1200 }, { weekStart: 1, hour24: true }, 0);

test.each([1, 2, 2.625, 3.5])('at a density of %s the captured view covers two pixels a page unit', (scale) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), scale } });
  const captureRef = createRef();
  render(<PagePreview page={{ layout, captureRef }} colorScheme="light" label="Preview" />);

  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 280, height: 300 } } });

  const { width, height } = StyleSheet.flatten(captureRef.current.props.style);
  expect([width, height].map((length) => Math.round(length * scale))).toEqual([1800, 2400]);
});
