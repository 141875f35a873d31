import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useTheme, type ColorName } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFont = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside the icon carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

/** Narrows an icon name from the server's configuration; an unknown name gives a generic icon. */
export function parseIconName(name: string): IconName {
  return name in Ionicons.glyphMap ? (name as IconName) : 'sparkles-outline';
}
