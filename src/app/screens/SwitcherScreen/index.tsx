import type { ReactElement } from 'react';

import Mark from '../../assets/mark.svg';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';

export const SwitcherScreen = (): ReactElement => (
  <Screen isGrouped appBar={<AppBar title="Timetables" left={<Mark width={28} height={28} />} />} />
);
