import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  fontFamilies,
  typography,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
