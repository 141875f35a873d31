import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, layout, opacities, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  /** Current value of a setting, shown at the end of the row. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  color?: ColorName;
  numberOfLines?: number;
  hasChevron?: boolean;
  hasDivider?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  color,
  numberOfLines,
  hasChevron,
  hasDivider,
  style,
  ...props
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const rowStyle = [
    styles.row,
    hasDivider && styles.divider,
    props.disabled && styles.disabled,
    style,
  ];
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? 'textSecondary'} />}
      {leading}
      <View style={styles.text}>
        <Text color={color} numberOfLines={numberOfLines}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="textSecondary" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text
          variant="small"
          color="textSecondary"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );
  if (!props.onPress && !props.onLongPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable {...props} style={rowStyle}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: layout.touchTarget + 8,
    paddingVertical: 8,
  },
  divider: { borderBottomWidth: 1, borderColor: colors.border },
  disabled: { opacity: opacities.disabled },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
}));
