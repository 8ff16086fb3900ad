import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { fontFamilies } from '../../styles/theme';
import type { BlockText } from './blockText';
import { getColorStyles } from './colorStyles';

type Props = { text: BlockText; color: string };

/** The sizes in `text` already include the font scale. */
export const BlockLabel = ({ text, color }: Props): ReactElement => {
  const { title, details, lineHeight } = text;
  const colorStyle = getColorStyles(color).text;
  const titleStyle = { lineHeight, fontSize: text.titleFontSize };
  const detailStyle = { lineHeight, fontSize: text.detailFontSize };

  return (
    <>
      <Text allowFontScaling={false} numberOfLines={title.lineCount} style={[styles.title, colorStyle, titleStyle]}>
        {title.text}
      </Text>
      {details.map((detail, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          numberOfLines={detail.lineCount}
          style={[styles.detail, colorStyle, detailStyle]}
        >
          {detail.text}
        </Text>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  title: { fontFamily: fontFamilies.semiBold },
  detail: { fontFamily: fontFamilies.regular },
});
