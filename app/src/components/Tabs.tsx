import { useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createThemedStyles, layout } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TAB_GAP = 10;

interface TabsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Extends over its parent's gutter. When the tabs do not fit, it scrolls to the selected one. */
export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: TabsProps<Value>): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const tabCentersRef = useRef(new Map<Value, number>());

  function selectTab(tab: Value): void {
    const center = layout.gutter + (tabCentersRef.current.get(tab) ?? 0);
    scrollViewRef.current?.scrollTo({ x: Math.max(0, center - width / 2) });
    onChange(tab);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      <View role="tablist" style={[styles.tabList, { gap: TAB_GAP * fontScale }]}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(option.value)}
              onLayout={({ nativeEvent: { layout: frame } }) =>
                tabCentersRef.current.set(option.value, frame.x + frame.width / 2)
              }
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
