import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { scaleSize, type Size } from '../../../entities/paper';
import { type ColorScheme, pageThemes } from '../../styles/theme';
import { TimetablePage } from '../TimetablePage';
import { PIXELS_PER_UNIT } from '../TimetablePage/pageSize';
import type { Page } from './page';
import { ScaledView } from './ScaledView';

type Props = { page: Page; colorScheme: ColorScheme; label: string };

/**
 * Shows the page as large as its space allows. The view that it shows is the one that is captured: that view covers
 * the same physical pixels at every screen density, and only its parent shrinks it.
 */
export const PagePreview = ({ page: { layout, captureRef }, colorScheme, label }: Props): ReactElement => {
  const [space, setSpace] = useState<Size>({ width: 0, height: 0 });
  const captureScale = PIXELS_PER_UNIT / useWindowDimensions().scale;
  const captureSize = scaleSize(layout.size, captureScale);
  const previewScale = Math.min(space.width / captureSize.width, space.height / captureSize.height);
  // Rounding can leave an edge pixel that the page does not cover, and a JPEG shows transparency as black.
  const backgroundStyle = { backgroundColor: pageThemes[colorScheme].colors.background };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setSpace(nativeEvent.layout)}
      style={styles.space}
    >
      <View aria-hidden style={styles.sheet}>
        <ScaledView contentSize={captureSize} scale={previewScale}>
          <ScaledView ref={captureRef} contentSize={layout.size} scale={captureScale} style={backgroundStyle}>
            <TimetablePage layout={layout} colorScheme={colorScheme} />
          </ScaledView>
        </ScaledView>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  space: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  sheet: { position: 'absolute', boxShadow: '0 2px 12px rgba(0, 0, 0, 0.2)' },
});
