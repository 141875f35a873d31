import { hasErrorCode, type Artifact } from '@keel/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useArtifact } from '../../api/artifacts';
import { copyText } from '../../components/copyText';
import { IconButton } from '../../components/IconButton';
import { NotFoundState } from '../../components/NotFoundState';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toastStore';
import { describeArtifact } from '../../components/tools/toolLabels';
import type { ScreenProps } from '../../navigation/routes';
import { getServices } from '../../services/services';
import { createThemedStyles, layout } from '../../theme';
import { ArtifactContent } from './ArtifactContent';
import { getArtifactFile } from './artifactFile';
import { NewVersionButton } from './NewVersionButton';
import { VersionButton } from './VersionButton';

export function ArtifactViewerScreen({
  route,
  navigation,
}: ScreenProps<'ArtifactViewer'>): ReactElement {
  const styles = useStyles();
  const query = useArtifact(route.params.artifactId);
  const showVersion = (artifactId: string): void => navigation.setParams({ artifactId });

  if (hasErrorCode(query.error, 'not_found', 'invalid_request')) {
    return (
      <PlaceholderScreen>
        <NotFoundState
          icon="document-text-outline"
          title="This artifact is gone"
          message="It was deleted with its chat."
        />
      </PlaceholderScreen>
    );
  }

  return (
    <Screen
      hasHeaderBorder
      headerCenter={query.data && <ArtifactTitle artifact={query.data.artifact} />}
      headerRight={query.data && <ArtifactActions artifact={query.data.artifact} />}
    >
      <QueryContent
        query={query}
        skeleton={
          <View style={styles.skeleton}>
            <SkeletonList variant="card" count={3} />
          </View>
        }
      >
        {({ artifact, versions }) => (
          <>
            <ArtifactContent key={artifact.id} artifact={artifact} />
            <View style={styles.footer}>
              {versions.length > 1 && (
                <VersionButton
                  versions={versions}
                  selectedId={artifact.id}
                  onSelect={showVersion}
                />
              )}
              <NewVersionButton artifact={artifact} onCreated={showVersion} />
            </View>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function ArtifactTitle({ artifact }: { artifact: Artifact }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.title}>
      <Text role="heading" weight="medium" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {artifact.title}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {describeArtifact(artifact)}
      </Text>
    </View>
  );
}

function ArtifactActions({ artifact }: { artifact: Artifact }): ReactElement {
  function shareArtifact(): void {
    getServices().sharing.shareFile(getArtifactFile(artifact)).catch(showErrorToast);
  }

  return (
    <>
      <IconButton
        icon="copy-outline"
        label="Copy"
        size={21}
        onPress={() => void copyText(artifact.content)}
      />
      <IconButton icon="share-outline" label="Share" size={22} onPress={shareArtifact} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  title: { flex: 1 },
  skeleton: { paddingHorizontal: layout.gutter },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: layout.gutter,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
