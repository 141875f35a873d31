import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme';
import { opacities } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  size?: number;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  size = 24,
  color,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, props.disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: opacities.disabled },
});
