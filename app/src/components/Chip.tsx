import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, opacities, radii } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** When defined, the chip is a radio; pass `role="checkbox"` for a multiple choice. */
  isSelected?: boolean;
  /** True when `style` sets the width, so that the label can use all of it. */
  hasFixedWidth?: boolean;
}

export function Chip({
  label,
  icon,
  isSelected,
  hasFixedWidth,
  style,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'inverseText' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      {...props}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.chip,
          hasFixedWidth && styles.fixedWidth,
          isSelected && styles.selected,
          props.disabled && styles.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 4 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    // A dark sheet has the colour of `surface`.
    backgroundColor: scheme === 'dark' ? colors.surfaceRaised : colors.surface,
  },
  fixedWidth: { paddingHorizontal: 0 },
  selected: { borderColor: colors.inverseBackground, backgroundColor: colors.inverseBackground },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
}));
