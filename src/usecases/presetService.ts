import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '../clients/clock';
import { hasSameTitleAndColor, type Preset, type TitleAndColor } from '../entities/preset';
import { type Refusal, type Result, SUCCESS } from './result';

export type PresetService = {
  /** Ordered by last use, the most recent first. */
  store: StoreApi<Preset[]>;
  /** Adds the pair as a preset, or updates `lastUsed` of the preset that has it. */
  recordUse: (pair: TitleAndColor) => void;
  addPreset: (pair: TitleAndColor) => Result;
  updatePreset: (presetId: string, pair: TitleAndColor) => Result;
  deletePreset: (presetId: string) => void;
  /** Reverts `deletePreset`, unless the same pair has been added since. */
  restorePreset: (preset: Preset) => void;
};

const DUPLICATE_REFUSAL: Refusal = { ok: false, message: 'You already have a preset with this title and color' };

export const createPresetService = (clock: Clock): PresetService => {
  const store = createStore<Preset[]>(() => []);
  const setPresets = (presets: Preset[]): void => store.setState(presets, true);

  const findPreset = (pair: TitleAndColor): Preset | undefined =>
    store.getState().find((preset) => hasSameTitleAndColor(preset, pair));

  const recordUse = ({ title, color }: TitleAndColor): void => {
    const existing = findPreset({ title, color });
    const used = { id: existing?.id ?? createUuid(), title, color, lastUsed: clock.getNow().toISOString() };
    setPresets([used, ...store.getState().filter((preset) => preset !== existing)]);
  };

  return {
    store,
    recordUse,

    addPreset: (pair) => {
      if (findPreset(pair)) return DUPLICATE_REFUSAL;
      recordUse(pair);
      return SUCCESS;
    },

    updatePreset: (presetId, { title, color }) => {
      const existing = findPreset({ title, color });
      if (existing && existing.id !== presetId) return DUPLICATE_REFUSAL;
      setPresets(store.getState().map((preset) => (preset.id === presetId ? { ...preset, title, color } : preset)));
      return SUCCESS;
    },

    deletePreset: (presetId) => setPresets(store.getState().filter((preset) => preset.id !== presetId)),

    restorePreset: (preset) => {
      if (findPreset(preset)) return;
      setPresets(
        [...store.getState(), preset].sort((first, second) => Date.parse(second.lastUsed) - Date.parse(first.lastUsed)),
      );
    },
  };
};
