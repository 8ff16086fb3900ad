import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { TimetableEvent } from '../../../../entities/event';
import type { EventDraft } from '../../../../entities/eventDraft';
import { hasSameTitleAndColor } from '../../../../entities/preset';
import { listSuggestions, type TitleIndex } from '../../../../entities/suggestions';
import { TitleTextField } from '../../../components/TitleTextField';
import { useServices } from '../../../contexts/ServiceContext';
import { SuggestionRow } from './SuggestionRow';
import type { Prefill } from './usePrefill';

type Props = { event: TimetableEvent | undefined; titleIndex: TitleIndex; prefill: Prefill };

export const TitleField = ({ event, titleIndex, prefill }: Props): ReactElement => {
  const presets = useStore(useServices().presetService.store);
  const { field, fieldState } = useController<EventDraft, 'title'>({ name: 'title' });

  const listAlternatives = (query: string) =>
    listSuggestions(presets, query, titleIndex).filter(
      (suggestion) => !event || !hasSameTitleAndColor(suggestion, event),
    );
  const allSuggestions = listAlternatives('');
  const isTitleEdited = field.value !== event?.title;

  return (
    <View>
      <TitleTextField
        ref={field.ref}
        value={field.value}
        onChangeText={prefill.applyTitle}
        error={fieldState.error?.message}
        autoFocus={!event}
      />
      {allSuggestions.length > 0 && (
        <SuggestionRow
          suggestions={isTitleEdited ? listAlternatives(field.value) : allSuggestions}
          onChoose={prefill.applySuggestion}
        />
      )}
    </View>
  );
};
