import type { ReactElement } from 'react';

import type { ThemePreference } from '../../../entities/settings';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListSection } from '../../components/ListSection';
import { useServices } from '../../contexts/ServiceContext';
import { useSettings } from '../../hooks/useSettings';

const THEME_OPTIONS: { value: ThemePreference; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export const AppearanceSection = (): ReactElement => {
  const { settingsService } = useServices();
  const settings = useSettings();

  return (
    <ListSection title="Appearance" isCard>
      <ChoiceRow
        label="Theme"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={(theme) => settingsService.updateSettings({ theme })}
      />
    </ListSection>
  );
};
