import type { User } from '@keel/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { NameForm } from './NameForm';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = (): void => setIsEditing(false);
  return (
    <>
      <Card
        accessibilityHint="Edits your name"
        style={styles.card}
        onPress={() => setIsEditing(true)}
      >
        <IconTile icon="person-outline" tone="accent" size={48} />
        <View style={styles.text}>
          <Text weight="medium" numberOfLines={2}>
            {user.displayName || 'Add your name'}
          </Text>
          <Text variant="small" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </Text>
        </View>
        <Icon name="create-outline" color="textSecondary" />
      </Card>
      <Sheet title="Your name" isOpen={isEditing} onClose={closeSheet}>
        <NameForm displayName={user.displayName} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
