import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { fontFamilies } from '../../styles/theme';

// The many blocks and lines of a grid share these styles, instead of each creating its own on every render.

const stylesByKey = new Map<string, TextStyle>();

const getSharedStyle = (key: string, style: TextStyle): TextStyle => {
  const sharedStyle = stylesByKey.get(key) ?? StyleSheet.create({ style }).style;
  stylesByKey.set(key, sharedStyle);
  return sharedStyle;
};

export const getFillStyle = (backgroundColor: string): ViewStyle =>
  getSharedStyle(backgroundColor, { backgroundColor });

export const getBlockTextStyle = (
  weight: keyof typeof fontFamilies,
  fontSize: number,
  lineHeight: number,
  color: string,
): TextStyle =>
  getSharedStyle(`${weight} ${fontSize} ${lineHeight} ${color}`, {
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight,
    color,
  });
