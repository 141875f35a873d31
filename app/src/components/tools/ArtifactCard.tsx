import type { ArtifactSummary } from '@keel/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { ARTIFACT_LABELS, describeArtifact } from './toolLabels';

export function ArtifactCard({ artifact }: { artifact: ArtifactSummary }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const description = describeArtifact(artifact);
  return (
    <Card
      aria-label={`Open ${artifact.title}, ${description}`}
      onPress={() => navigation.navigate('ArtifactViewer', { artifactId: artifact.id })}
      style={styles.card}
    >
      <IconTile icon={ARTIFACT_LABELS[artifact.kind].icon} tone="accent" />
      <View style={styles.text}>
        <Text weight="medium" numberOfLines={2}>
          {artifact.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
      <View style={styles.openLabel}>
        <Text variant="label" maxFontSizeMultiplier={1.4}>
          Open
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 14 },
  text: { flex: 1 },
  openLabel: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.border,
  },
}));
