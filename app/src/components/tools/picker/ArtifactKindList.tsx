import { artifactKindSchema, type ArtifactKind } from '@keel/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ARTIFACT_LABELS } from '../toolLabels';
import { OptionRow } from './OptionRow';

interface ArtifactKindListProps {
  value: ArtifactKind | undefined;
  onSelect: (kind: ArtifactKind) => void;
}

export function ArtifactKindList({ value, onSelect }: ArtifactKindListProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Kind of artifact">
      {artifactKindSchema.options.map((kind) => (
        <OptionRow
          key={kind}
          {...ARTIFACT_LABELS[kind]}
          isSelected={kind === value}
          onPress={() => onSelect(kind)}
        />
      ))}
    </View>
  );
}
