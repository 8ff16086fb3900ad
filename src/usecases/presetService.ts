import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '../clients/clock';
import { hasSameTitleAndColor, type Preset, type TitleAndColor } from '../entities/preset';
import { type Result, SUCCESS } from './result';

export type PresetService = {
  /** Ordered by last use, the most recent first. */
  store: StoreApi<Preset[]>;
  /** Adds the pair as a preset, or updates `lastUsed` of the preset that has it. */
  recordUse: (pair: TitleAndColor) => void;
  updatePreset: (presetId: string, pair: TitleAndColor) => Result;
  deletePreset: (presetId: string) => void;
};

export const createPresetService = (clock: Clock): PresetService => {
  const store = createStore<Preset[]>(() => []);
  const setPresets = (presets: Preset[]): void => store.setState(presets, true);

  return {
    store,

    recordUse: ({ title, color }) => {
      const presets = store.getState();
      const existing = presets.find((preset) => hasSameTitleAndColor(preset, { title, color }));
      const used = { id: existing?.id ?? createUuid(), title, color, lastUsed: clock.getNow().toISOString() };
      setPresets([used, ...presets.filter((preset) => preset !== existing)]);
    },

    updatePreset: (presetId, { title, color }) => {
      const presets = store.getState();
      if (presets.some((preset) => preset.id !== presetId && hasSameTitleAndColor(preset, { title, color }))) {
        return { ok: false, message: 'You already have a preset with this title and color' };
      }
      setPresets(presets.map((preset) => (preset.id === presetId ? { ...preset, title, color } : preset)));
      return SUCCESS;
    },

    deletePreset: (presetId) => setPresets(store.getState().filter((preset) => preset.id !== presetId)),
  };
};
