import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { useEffect, type ReactElement } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '../api/account';
import { Badge } from '../components/Badge';
import { Card } from '../components/Card';
import { formatCredits } from '../components/formatCredits';
import { useTodayCount } from '../components/goals/useTodayCount';
import { Icon, type IconName } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import { ListRow } from '../components/ListRow';
import { Text } from '../components/Text';
import { Wordmark } from '../components/Wordmark';
import { createThemedStyles, layout, radii } from '../theme';
import type { DrawerParamList, RootStackParamList } from './routes';

const DRAWER_ITEMS: { name: keyof DrawerParamList; icon: IconName }[] = [
  { name: 'Chats', icon: 'chatbubble-outline' },
  { name: 'Today', icon: 'sunny-outline' },
  { name: 'Goals', icon: 'flag-outline' },
  { name: 'Playground', icon: 'grid-outline' },
  { name: 'Library', icon: 'library-outline' },
  { name: 'Memory', icon: 'bulb-outline' },
];

export function DrawerContent({ state, navigation }: DrawerContentComponentProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const todayCount = useTodayCount();
  const currentName = state.routes[state.index]?.name;

  // The drawer dismisses the keyboard on a swipe, but not when the menu button opens it.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  function openScreen(name: keyof DrawerParamList | keyof RootStackParamList): void {
    navigation.closeDrawer();
    navigation.navigate(name);
  }

  return (
    <ScrollView
      role="navigation"
      aria-hidden={!isOpen}
      alwaysBounceVertical={false}
      style={{ marginTop: insets.top, marginBottom: insets.bottom, marginLeft: insets.left }}
      contentContainerStyle={styles.content}
    >
      <View style={styles.header}>
        <Wordmark size={28} />
      </View>
      {DRAWER_ITEMS.map(({ name, icon }) => (
        <ListRow
          key={name}
          title={name}
          leading={<Icon name={icon} size={24} />}
          trailing={
            name === 'Today' && todayCount > 0 && <Badge label={String(todayCount)} tone="accent" />
          }
          accessibilityState={{ selected: name === currentName }}
          onPress={() => openScreen(name)}
          style={[styles.item, name === currentName && styles.currentItem]}
        />
      ))}
      <View style={styles.footer}>
        <CreditsCard onPress={() => openScreen('Credits')} />
        <ListRow
          title="Settings"
          leading={<Icon name="settings-outline" size={24} />}
          onPress={() => openScreen('Settings')}
          style={styles.item}
        />
      </View>
    </ScrollView>
  );
}

function CreditsCard({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const user = useUser().data;
  return (
    <Card onPress={onPress} style={styles.creditsCard}>
      <IconTile icon="flash" tone="accent" />
      <View style={styles.creditsText}>
        <Text weight="medium">{user ? formatCredits(user.credits) : 'Credits & plan'}</Text>
        {user && (
          <Text variant="caption" color="textMuted">
            {user.plan === 'pro' ? 'Pro plan' : 'Free plan'}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={16} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, paddingHorizontal: 12, paddingBottom: 12 },
  header: {
    height: layout.headerHeight,
    justifyContent: 'center',
    paddingHorizontal: 12,
    marginBottom: 8,
  },
  item: { gap: 16, paddingHorizontal: 12, borderRadius: radii.tile },
  currentItem: { backgroundColor: colors.surfaceRaised },
  footer: { flexGrow: 1, justifyContent: 'flex-end', gap: 8, paddingTop: 16 },
  creditsCard: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  creditsText: { flex: 1 },
}));
