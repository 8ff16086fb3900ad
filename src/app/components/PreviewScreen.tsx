import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconName } from '../assets/icons';
import { MaxFontScaleContext } from '../contexts/MaxFontScaleContext';
import { useTheme } from '../contexts/ThemeContext';
import type { OutputAction } from '../hooks/useOutputAction';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../styles/theme';
import { AppBar } from './AppBar';
import { BackButton } from './BackButton';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Screen } from './Screen';

const SIDE_PANE_WIDTH = 360;

type Output = { icon: IconName; label: string; action: OutputAction<void> };

type Props = PropsWithChildren<{
  title: string;
  subtitle: string;
  preview: ReactNode;
  secondaryOutput: Output;
  primaryOutput: Output;
}>;

/**
 * A preview with its controls, which are beneath it in a tall window and beside it in a wide one. `children` are the
 * options, and scroll above the buttons of the two outputs.
 */
export const PreviewScreen = ({
  title,
  subtitle,
  preview,
  secondaryOutput,
  primaryOutput,
  children,
}: Props): ReactElement => {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  const isPending = secondaryOutput.action.isPending || primaryOutput.action.isPending;

  const renderButton = ({ icon, label, action }: Output, variant: 'tonal' | 'filled') => (
    <Button
      variant={variant}
      icon={icon}
      label={label}
      isBusy={action.isPending}
      isDisabled={isPending}
      onPress={action.start}
    />
  );

  return (
    <Screen appBar={<AppBar title={title} subtitle={subtitle} left={<BackButton />} />}>
      <View style={[styles.panes, isWide && styles.row]}>
        <View style={[styles.preview, { backgroundColor: colors.groupedBackground }]}>{preview}</View>
        <View style={isWide ? styles.sidePane : styles.bottomPane}>
          <ScrollView alwaysBounceVertical={false} style={styles.scroll} contentContainerStyle={styles.options}>
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
              <ButtonRow>
                {renderButton(secondaryOutput, 'tonal')}
                {renderButton(primaryOutput, 'filled')}
              </ButtonRow>
            </MaxFontScaleContext>
          </View>
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1 },
  row: { flexDirection: 'row' },
  preview: { flex: 1, padding: spacing.screenMargin },
  bottomPane: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth, maxHeight: '70%' },
  sidePane: { width: SIDE_PANE_WIDTH, maxWidth: '55%' },
  scroll: { flexGrow: 0 },
  options: { gap: spacing.md, paddingHorizontal: spacing.screenMargin, paddingTop: spacing.lg },
  buttons: { paddingHorizontal: spacing.screenMargin, paddingVertical: spacing.md },
});
