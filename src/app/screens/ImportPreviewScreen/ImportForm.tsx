import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { hasUnansweredQuestion } from '../../../entities/importQuestion';
import { timetableDetailsSchema } from '../../../entities/timetable';
import { DEFAULT_TIMETABLE_DETAILS } from '../../../entities/timetableDetails';
import type { ImportPreview } from '../../../usecases/importPreviewService';
import { FormScreen } from '../../components/FormScreen';
import { ScrollContent } from '../../components/ScrollContent';
import { NameField } from '../../components/TimetableFields/NameField';
import { useServices } from '../../contexts/ServiceContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { spacing } from '../../styles/theme';
import { ImportList } from './ImportList';
import { ImportSummary } from './ImportSummary';
import { QuestionsSection } from './QuestionsSection';
import { useEventSelection } from './useEventSelection';

const MIN_TWO_PANE_WIDTH = 800;

export const ImportForm = ({ preview }: { preview: ImportPreview }): ReactElement => {
  const { timetableService } = useServices();
  const { showSnackbar } = useSnackbar();
  const { width } = useWindowDimensions();
  const hasTwoPanes = width >= MIN_TWO_PANE_WIDTH;
  const { schedule, questions, answers } = preview;
  const selection = useEventSelection(schedule);
  const needsAnswers = hasUnansweredQuestion(questions, answers);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(timetableDetailsSchema),
    defaultValues: { ...DEFAULT_TIMETABLE_DETAILS, name: schedule.suggestedName ?? 'Imported timetable' },
    mode: 'onChange',
  });

  const submitImport = handleSubmit(({ name }) => {
    if (!selection.timetable) return;
    const result = timetableService.addImport({ ...selection.timetable, name });
    if (result.ok) timetableService.openTimetable(result.value.id);
    showSnackbar({ text: result.ok ? `Imported “${name}”` : result.message });
  });

  const overview = (
    <View style={styles.overview}>
      <NameField control={control} />
      {questions.length > 0 && <QuestionsSection preview={preview} />}
      {/* The key makes it measure its height again after a rotation. */}
      {!needsAnswers && <ImportSummary key={width} selection={selection} schedule={schedule} />}
    </View>
  );

  return (
    <FormScreen
      title="Import preview"
      confirm={{ label: 'Import', onPress: submitImport, isDisabled: !selection.timetable || formState.isSubmitting }}
      hasChanges={formState.isDirty || selection.hasChanges}
    >
      <View style={styles.panes}>
        {hasTwoPanes && (
          <View style={styles.pane}>
            <ScrollContent>{overview}</ScrollContent>
          </View>
        )}
        {!(hasTwoPanes && needsAnswers) && (
          <View style={styles.pane}>
            <ImportList selection={selection} omissions={schedule.omissions} header={!hasTwoPanes && overview} />
          </View>
        )}
      </View>
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  overview: { gap: spacing.lg, paddingVertical: spacing.sm },
});
