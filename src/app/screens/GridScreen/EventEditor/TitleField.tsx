import { type ReactElement, useMemo } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { TimetableEvent } from '../../../../entities/event';
import type { EventDraft } from '../../../../entities/eventDraft';
import { hasSameTitleAndColor } from '../../../../entities/preset';
import { listCandidates, listSuggestions, type TitleIndex } from '../../../../entities/suggestions';
import { TitleTextField } from '../../../components/TitleTextField';
import { useServices } from '../../../contexts/ServiceContext';
import { SuggestionRow } from './SuggestionRow';
import { useFieldError } from './useFieldError';
import type { Prefill } from './usePrefill';

type Props = { event: TimetableEvent | undefined; titleIndex: TitleIndex; prefill: Prefill };

export const TitleField = ({ event, titleIndex, prefill }: Props): ReactElement => {
  const presets = useStore(useServices().presetService.store);
  const { field } = useController<EventDraft, 'title'>({ name: 'title' });
  const error = useFieldError('title');

  const alternatives = useMemo(
    () => listCandidates(presets, titleIndex).filter((candidate) => !event || !hasSameTitleAndColor(candidate, event)),
    [presets, titleIndex, event],
  );
  const query = field.value === event?.title ? '' : field.value;

  return (
    <View>
      <TitleTextField
        ref={field.ref}
        value={field.value}
        onChangeText={prefill.applyTitle}
        error={error}
        autoFocus={!event}
      />
      {alternatives.length > 0 && (
        <SuggestionRow
          query={query}
          suggestions={listSuggestions(alternatives, query)}
          onChoose={prefill.applySuggestion}
        />
      )}
    </View>
  );
};
