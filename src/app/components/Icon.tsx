import { memo } from 'react';

import { type IconName, ICONS } from '../assets/icons';
import { useTheme } from '../contexts/ThemeContext';

type Props = { name: IconName; size?: number; color?: string };

/** Decorative: the enclosing control provides the accessibility label. */
export const Icon = memo(({ name, size = 24, color }: Props) => {
  const { colors } = useTheme();
  const SvgIcon = ICONS[name];

  return <SvgIcon width={size} height={size} fill={color ?? colors.text} aria-hidden />;
});
