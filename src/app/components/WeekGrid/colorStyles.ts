import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

type ColorStyles = { fill: ViewStyle; text: TextStyle };

const stylesByColor = new Map<string, ColorStyles>();

/** The many blocks and lines of a color share these, instead of each creating its own on every render. */
export const getColorStyles = (color: string): ColorStyles => {
  const styles = stylesByColor.get(color) ?? StyleSheet.create({ fill: { backgroundColor: color }, text: { color } });
  stylesByColor.set(color, styles);
  return styles;
};
