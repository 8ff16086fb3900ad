import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';

const TIMETABLE_NOTE = 'the Today widget’s timetable, or the one you opened last.';

export const HelpSection = (): ReactElement =>
  Platform.OS === 'android' ? (
    <ListSection title="How to use them" footer={`Shortcuts use ${TIMETABLE_NOTE}`} isCard>
      <ListRow
        icon="widgets"
        label="Add a widget"
        description="Touch and hold your home screen, tap Widgets and choose Sketchweek."
      />
      <ListRow
        icon="touch"
        label="Use a shortcut"
        description="Touch and hold the Sketchweek icon for Today and Add event."
      />
    </ListSection>
  ) : (
    <ListSection
      title="How to use them"
      footer={`Siri uses ${TIMETABLE_NOTE} Widgets and Siri need iOS 17 or later.`}
      isCard
    >
      <ListRow
        icon="widgets"
        label="Add a widget"
        description="Touch and hold your Home Screen, tap Edit or +, and choose Sketchweek. For Next event, touch and hold your Lock Screen and tap Customize."
      />
      <ListRow
        icon="voice"
        label="Ask Siri"
        description="Say “Today’s classes in Sketchweek”, “Next event in Sketchweek” or “Add event in Sketchweek”."
      />
    </ListSection>
  );
