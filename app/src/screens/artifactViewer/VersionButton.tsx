import type { ArtifactSummary } from '@keel/core';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { MenuSheet } from '../../components/MenuSheet';
import { ARTIFACT_LABELS } from '../../components/tools/toolLabels';
import { formatTimestamp } from '../../formatting/dates';
import { useNow } from '../../stores/goals/clock';

interface VersionButtonProps {
  /** Newest first. */
  versions: ArtifactSummary[];
  selectedId: string;
  onSelect: (artifactId: string) => void;
}

export function VersionButton({
  versions,
  selectedId,
  onSelect,
}: VersionButtonProps): ReactElement {
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Versions" variant="outline" onPress={() => setIsOpen(true)} />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Versions"
        items={versions.map(({ id, kind, version, createdAt }, index) => ({
          label: index === 0 ? `Version ${version} (latest)` : `Version ${version}`,
          description: formatTimestamp(createdAt, now),
          icon: ARTIFACT_LABELS[kind].icon,
          isSelected: id === selectedId,
          onPress: () => onSelect(id),
        }))}
      />
    </>
  );
}
