import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import SliderGroup, { BrightnessSlider, HueSlider, SaturationSlider } from 'reanimated-color-picker';

import { radii, sizes, spacing } from '../../styles/theme';
import { TextField } from '../TextField';

type Props = { color: string; hexText: string; error?: string; onChange: (hexText: string) => void };

export const CustomColorPanel = ({ color, hexText, error, onChange }: Props): ReactElement => (
  <View style={styles.panel}>
    <SliderGroup
      value={color}
      onCompleteJS={({ hex }) => onChange(hex.toUpperCase())}
      adaptSpectrum
      boundedThumb
      sliderThickness={sizes.touchTarget}
      thumbSize={sizes.touchTarget}
      thumbScaleAnimationValue={1}
      colorAnnouncementFormat="hex"
      style={styles.sliders}
    >
      <HueSlider accessibilityLabel="Hue" adaptSpectrum={false} style={styles.slider} />
      <SaturationSlider accessibilityLabel="Saturation" style={styles.slider} />
      <BrightnessSlider accessibilityLabel="Brightness" style={styles.slider} />
    </SliderGroup>
    <TextField
      label="Hex color"
      value={hexText}
      onChangeText={(text) => onChange(`#${text.replace(/[#\s]/g, '')}`)}
      error={error}
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="done"
    />
  </View>
);

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingVertical: spacing.sm },
  sliders: { gap: spacing.sm },
  slider: { borderRadius: radii.pill },
});
