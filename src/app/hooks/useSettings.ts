import { useStore } from 'zustand';

import type { Settings } from '../../entities/settings';
import { useServices } from '../contexts/ServiceContext';

export const useSettings = (): Settings => useStore(useServices().settingsService.store);
