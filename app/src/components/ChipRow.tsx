import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../theme';
import { Chip } from './Chip';
import type { IconName } from './Icon';

interface ChipRowProps<Value> {
  /** Accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Wraps onto several lines. Otherwise the row scrolls, and extends over its parent's gutter. */
  isWrapping?: boolean;
}

export function ChipRow<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isWrapping = false,
}: ChipRowProps<Value>): ReactElement {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, isWrapping && styles.wrapping]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (isWrapping) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: 8 },
  wrapping: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -layout.gutter },
  scrollContent: { paddingHorizontal: layout.gutter },
});
