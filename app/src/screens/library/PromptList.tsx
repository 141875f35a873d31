import type { SavedPrompt } from '@keel/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSavedPrompts } from '../../api/prompts';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { createThemedStyles } from '../../theme';
import { PromptMenu } from '../promptEditor/PromptMenu';

/** More than one line can show. Laying out a whole 100,000-character body would be slow. */
const PREVIEW_LENGTH = 200;

export function PromptList(): ReactElement {
  const navigation = useNavigation();
  const query = useSavedPrompts();
  const [menu, setMenu] = useState<{ prompt: SavedPrompt; isOpen: boolean }>();
  return (
    <>
      <PagedList
        query={query}
        items={query.items}
        keyExtractor={(prompt) => prompt.id}
        renderItem={({ item: prompt }) => (
          <PromptRow prompt={prompt} onOpenMenu={() => setMenu({ prompt, isOpen: true })} />
        )}
        emptyState={
          <EmptyState
            icon="bookmark-outline"
            title="No prompts yet"
            message="Write one here, or press and hold a message in any chat to save it."
          />
        }
      />
      <FloatingButton
        label="New prompt"
        icon="add"
        onPress={() => navigation.navigate('PromptEditor')}
      />
      {menu && <PromptMenu {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />}
    </>
  );
}

interface PromptRowProps {
  prompt: SavedPrompt;
  onOpenMenu: () => void;
}

function PromptRow({ prompt, onOpenMenu }: PromptRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <ListRow
        title={prompt.title}
        subtitle={prompt.body.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ')}
        leading={<IconTile icon="bookmark-outline" />}
        numberOfLines={1}
        onPress={() => navigation.navigate('PromptEditor', { promptId: prompt.id })}
        onLongPress={onOpenMenu}
        style={styles.content}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${prompt.title}`}
        size={18}
        color="textSecondary"
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: { flex: 1, paddingVertical: 12 },
  menuButton: { marginRight: -12 },
}));
