import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '../../components/Typography';
import { spacing } from '../../styles/theme';
import { Card } from './Card';
import { CardButton } from './CardButton';
import { SketchIllustration } from './SketchIllustration';

const TITLE = 'Create your first timetable';

export const FirstTimetableCard = ({ onPress }: { onPress: () => void }): ReactElement => (
  <Card>
    <CardButton label={TITLE} onPress={onPress} style={styles.content}>
      <View style={styles.illustration}>
        <SketchIllustration />
      </View>
      <Typography variant="title" style={styles.text}>
        {TITLE}
      </Typography>
      <Typography color="secondaryText" style={styles.text}>
        Name it, then draw your week.
      </Typography>
    </CardButton>
  </Card>
);

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.sm, padding: spacing.screenMargin },
  illustration: { flex: 1, maxHeight: 260, marginBottom: spacing.md },
  text: { textAlign: 'center' },
});
