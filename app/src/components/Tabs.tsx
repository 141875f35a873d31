import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, layout } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Scrolls when the tabs do not fit, and extends over its parent's gutter. */
export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: TabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      <View role="tablist" style={styles.tabList}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text variant="label" color={isSelected ? 'text' : 'textMuted'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -layout.gutter },
  scrollContent: { flexGrow: 1, paddingHorizontal: layout.gutter },
  tabList: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 12,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.text },
}));
