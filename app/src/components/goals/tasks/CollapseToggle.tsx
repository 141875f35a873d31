import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';

interface CollapseToggleProps {
  /** Shown at the start of the row, when the toggle is the header of a section. */
  title?: string;
  label: string;
  isExpanded: boolean;
  onPress: () => void;
}

export function CollapseToggle({
  title,
  label,
  isExpanded,
  onPress,
}: CollapseToggleProps): ReactElement {
  return (
    <Touchable
      aria-label={title ? `${title}, ${label}` : label}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.toggle}
    >
      {!!title && (
        <Text variant="label" color="textMuted" style={styles.title}>
          {title}
        </Text>
      )}
      <Text variant="small" color="textMuted">
        {label}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
});
