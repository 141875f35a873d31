import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, layout, opacities, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  /** Current value of a setting, shown beside the title, or below it when both do not fit. */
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
        <View style={!!value && styles.titleAndValue}>
          <Text color={color} numberOfLines={numberOfLines}>
            {title}
          </Text>
          {!!value && (
            <Text variant="small" color="textSecondary" numberOfLines={1}>
              {value}
            </Text>
          )}
        </View>
        {!!subtitle && (
          <Text variant="small" color="textSecondary" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        )}
      </View>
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
  titleAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
}));
