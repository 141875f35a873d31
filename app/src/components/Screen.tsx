import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, layout } from '../theme';
import { CreditChip } from './CreditChip';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';

export interface ScreenLayoutProps {
  /** `menu` is for the drawer's screens, and also puts the credit chip in the header. */
  navigationButton?: 'menu' | 'back' | 'none';
  headerCenter?: ReactNode;
  headerRight?: ReactNode;
  hasHeaderBorder?: boolean;
  /** False when the content handles the bottom safe area itself. */
  hasBottomInset?: boolean;
  children?: ReactNode;
}

/** Safe areas, header and offline banner. The content gets no gutter, so lists reach the edges. */
export function Screen({
  navigationButton = 'back',
  headerCenter,
  headerRight,
  hasHeaderBorder = false,
  hasBottomInset = true,
  children,
}: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: hasBottomInset ? insets.bottom : 0,
        },
      ]}
    >
      <View style={[styles.column, styles.header, hasHeaderBorder && styles.headerBorder]}>
        {navigationButton === 'menu' && (
          <IconButton
            icon="menu-outline"
            label="Open menu"
            size={26}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        )}
        {navigationButton === 'back' && (
          <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        )}
        <View style={styles.headerCenter}>{headerCenter}</View>
        {headerRight}
        {navigationButton === 'menu' && <CreditChip />}
      </View>
      <OfflineBanner />
      <View style={[styles.column, styles.content]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: layout.maxContentWidth, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: layout.headerHeight,
    paddingHorizontal: 8,
  },
  headerBorder: { borderBottomWidth: 1, borderColor: colors.border },
  headerCenter: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
}));
