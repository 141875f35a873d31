import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radii, useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'inverse' | 'outline' | 'ghost' | 'danger';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { foreground: 'textOnAccent', background: 'accent' },
  inverse: { foreground: 'inverseText', background: 'inverseBackground' },
  outline: { foreground: 'text', border: 'controlBorder' },
  ghost: { foreground: 'accentText' },
  danger: { foreground: 'inverseText', background: 'danger' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background, border } = getButtonColors(variant, !!disabled);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      {...props}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },

        style,
      ]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} size={18} color={foreground} />}
        <Text
          variant={size === 'small' ? 'small' : 'body'}
          weight="medium"
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  const colors = VARIANT_COLORS[variant];
  if (!isDisabled) return colors;
  return {
    foreground: 'textMuted',
    background: colors.background && 'surfaceRaised',
    border: colors.border && 'border',
  };
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', borderRadius: radii.control, paddingVertical: 8 },
  regular: { minHeight: 48, paddingHorizontal: 20 },
  small: { paddingHorizontal: 16 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  label: { flexShrink: 1 },

  hidden: { opacity: 0 },
});
