import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { type BlockText, joinParagraphs } from './blockText';
import { getBlockTextStyle } from './sharedStyles';

type Props = { text: BlockText; color: string };

/** The sizes in `text` already include the font scale. */
export const BlockLabel = ({ text, color }: Props): ReactElement => {
  const { title, details, titleFontSize, detailFontSize, lineHeight, width } = text;

  return (
    <>
      <Text
        allowFontScaling={false}
        numberOfLines={title.lineCount}
        style={getBlockTextStyle('semiBold', titleFontSize, lineHeight, color)}
      >
        {title.text}
      </Text>
      {joinParagraphs(details, detailFontSize, width).map((detail, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          numberOfLines={detail.lineCount}
          style={getBlockTextStyle('regular', detailFontSize, lineHeight, color)}
        >
          {detail.text}
        </Text>
      ))}
    </>
  );
};
