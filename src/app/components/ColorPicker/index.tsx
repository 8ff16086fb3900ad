import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colorSchema, PALETTE } from '../../../entities/color';
import { useTheme } from '../../contexts/ThemeContext';
import { sizes, spacing } from '../../styles/theme';
import { CustomColorPanel } from './CustomColorPanel';
import { Swatch, SWATCH_COLUMN_COUNT } from './Swatch';

type Props = {
  /** A color, or the text of the hex field, which the form validates with `colorSchema`. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
};

export const ColorPicker = ({ value, onChange, error }: Props): ReactElement => {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const [lastValidColor, setLastValidColor] = useState<string>(PALETTE[0].color);

  const parsedColor = colorSchema.safeParse(value).data;
  if (parsedColor && parsedColor !== lastValidColor) setLastValidColor(parsedColor);
  const isCustom = PALETTE.every(({ color }) => color !== lastValidColor);
  const isPanelVisible = isExpanded || !parsedColor;

  return (
    <View>
      <View style={styles.frame}>
        <View role="radiogroup" aria-label="Color" style={styles.swatches}>
          {PALETTE.map(({ name, color }) => (
            <Swatch
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={color === parsedColor}
              color={color}
              icon={color === parsedColor ? 'check' : undefined}
              onPress={() => onChange(color)}
            />
          ))}
          <Swatch
            aria-label={isCustom ? `Custom color, ${lastValidColor}` : 'Custom color'}
            aria-expanded={isPanelVisible}
            color={isCustom ? lastValidColor : colors.field}
            icon="palette"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      </View>
      {isPanelVisible && <CustomColorPanel color={lastValidColor} hexText={value} error={error} onChange={onChange} />}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: 'center', marginHorizontal: -spacing.xs },
  // On the narrowest phones, the swatches extend into the screen margins to keep their touch targets.
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    width: '100%',
    minWidth: SWATCH_COLUMN_COUNT * sizes.touchTarget,
  },
});
