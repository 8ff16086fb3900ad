import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasUnansweredQuestion, type ImportAnswers } from '../../../entities/importQuestion';
import type { ImportPreview } from '../../../usecases/importPreviewService';
import { CheckMark } from '../../components/CheckMark';
import { ListRow } from '../../components/ListRow';
import { Typography } from '../../components/Typography';
import { useServices } from '../../contexts/ServiceContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useOutputAction } from '../../hooks/useOutputAction';
import { useReadProgress } from '../../hooks/useReadProgress';
import { spacing } from '../../styles/theme';

export const QuestionsSection = ({ preview }: { preview: ImportPreview }): ReactElement => {
  const { importPreviewService } = useServices();
  const { showSnackbar } = useSnackbar();
  const { trackRead, progressDialog } = useReadProgress();
  const { text, questions, answers } = preview;

  const { start: applyAnswers } = useOutputAction({
    operation: 'import.answer',
    failureText: 'Couldn’t read the file. Try again',
    run: (nextAnswers: ImportAnswers) =>
      trackRead((control) => importPreviewService.readPreview(text, nextAnswers, control)),
    onSuccess: (result) => {
      if (result.status === 'read') importPreviewService.openPreview(result.preview);
      if (result.status === 'failed') showSnackbar({ text: result.message });
    },
  });

  return (
    <View style={styles.section}>
      {hasUnansweredQuestion(questions, answers) && (
        <Typography color="secondaryText">This file can be read in more than one way. Answer to see it.</Typography>
      )}
      {questions.map((question) => (
        <View key={question.id} role="radiogroup" aria-label={question.text}>
          <Typography role="heading" weight="semiBold" style={styles.question}>
            {question.text}
          </Typography>
          {question.options.map(({ value, label }) => (
            <ListRow
              key={value}
              role="radio"
              aria-checked={answers[question.id] === value}
              marker={<CheckMark isChecked={answers[question.id] === value} />}
              label={label}
              onPress={() => applyAnswers({ ...answers, [question.id]: value })}
            />
          ))}
        </View>
      ))}
      {progressDialog}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.lg },
  question: { paddingBottom: spacing.xs },
});
