import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useUser } from '../../api/account';
import { formatCredits } from '../../components/formatCredits';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { openLegalLink } from '../../components/openLegalLink';
import { QuerySection } from '../../components/QuerySection';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { layout } from '../../theme';
import { DefaultPersonaRow } from './DefaultPersonaRow';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';
import { ThemeRow } from './ThemeRow';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const userQuery = useUser();
  const externalLinkIcon = <Icon name="open-outline" size={18} color="textSecondary" />;

  return (
    <Screen>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <ScreenTitle title="Settings" />
        <QuerySection query={userQuery}>{(user) => <ProfileCard user={user} />}</QuerySection>

        <SectionLabel>Preferences</SectionLabel>
        <DefaultPersonaRow />
        <ThemeRow />
        <ListRow
          icon="notifications-outline"
          title="Reminders"
          hasChevron
          onPress={() => navigation.navigate('ReminderSettings')}
        />

        <SectionLabel>Account</SectionLabel>
        <ListRow
          icon="flash-outline"
          title="Credits & plan"
          value={userQuery.data && formatCredits(userQuery.data.credits)}
          hasChevron
          hasDivider
          onPress={() => navigation.navigate('Credits')}
        />
        <ListRow
          icon="download-outline"
          title="Export your data"
          hasChevron
          hasDivider
          onPress={() => navigation.navigate('DataExport')}
        />
        <SignOutRow />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          color="danger"
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />

        <SectionLabel>About</SectionLabel>
        <ListRow
          role="link"
          icon="document-text-outline"
          title="Terms"
          trailing={externalLinkIcon}
          hasDivider
          onPress={() => openLegalLink('termsUrl')}
        />
        <ListRow
          role="link"
          icon="shield-checkmark-outline"
          title="Privacy Policy"
          trailing={externalLinkIcon}
          onPress={() => openLegalLink('privacyUrl')}
        />
        <Text variant="caption" color="textMuted" align="center" style={styles.version}>
          Keel {Constants.expoConfig?.version}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.gutter, paddingBottom: 24 },
  version: { paddingTop: 16 },
});
