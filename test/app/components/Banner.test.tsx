import { AccessibilityInfo } from 'react-native';

import { Banner } from '../../../src/app/components/Banner';
import { renderComponent } from '../../renderComponent';

it('announces its text when it appears', async () => {
  await renderComponent(<Banner icon="lockFilled" text="Timetable locked" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Timetable locked');
});
