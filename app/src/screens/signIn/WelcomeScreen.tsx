import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { Wordmark } from '../../components/Wordmark';
import { createThemedStyles, useIsShortWindow } from '../../theme';
import { LegalNotice } from './LegalNotice';
import { SignInButtons } from './SignInButtons';

const MAX_COLUMN_WIDTH = 480;

const COMPACT_WORDMARK_SIZE = 48;
const COMPACT_TILE_SIZE = 32;

const BENEFITS = [
  {
    icon: 'chatbubbles-outline',
    tone: 'accent',
    title: 'Honest feedback',
    subtitle: 'It finds the gaps in your ideas',
  },
  {
    icon: 'list-outline',
    tone: 'success',
    title: 'Thoughts into plans',
    subtitle: 'Talk it through, get dated steps',
  },
  {
    icon: 'compass-outline',
    tone: 'accent',
    title: 'It notices when you drift',
    subtitle: 'And gives you one small next step',
  },
] as const;

export function WelcomeScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsShortWindow();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <Wordmark size={isCompact ? COMPACT_WORDMARK_SIZE : undefined} />
          <Text role="heading" variant="heading" weight="regular" color="textSecondary">
            The companion that holds you to your goals.
          </Text>
          <View style={!isCompact && styles.benefits}>
            {BENEFITS.map(({ icon, tone, title, subtitle }) => (
              <ListRow
                key={icon}
                title={title}
                subtitle={isCompact ? undefined : subtitle}
                leading={
                  <IconTile
                    icon={icon}
                    tone={tone}
                    size={isCompact ? COMPACT_TILE_SIZE : undefined}
                  />
                }
                style={isCompact && styles.compactBenefit}
              />
            ))}
          </View>
        </View>
        <SignInButtons />
        <LegalNotice />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: 16,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: 24,
    paddingVertical: 16,
  },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: 8 },
  benefits: { gap: 4, paddingTop: 20 },
  compactBenefit: { minHeight: 0, paddingVertical: 4 },
}));
