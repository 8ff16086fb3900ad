import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useChangeAnnouncement } from '../../../src/app/hooks/useChangeAnnouncement';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

it('announces nothing on mount', () => {
  renderHook(useChangeAnnouncement, { initialProps: 'Week A' });

  expect(announce).not.toHaveBeenCalled();
});

it('announces each change, including one back to the initial text', () => {
  const { rerender } = renderHook(useChangeAnnouncement, { initialProps: 'Week A' });

  rerender('Week B');
  rerender('Week A');

  expect(announce.mock.calls).toEqual([['Week B'], ['Week A']]);
});
