import type { ToolRequest } from '@keel/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../../../theme';
import { Icon, type IconName } from '../../Icon';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { ARTIFACT_LABELS, AUDIO_MODE_LABELS, TOOL_LABELS } from '../toolLabels';

interface ToolChipProps {
  toolRequest: ToolRequest;
  onRemove: () => void;
}

/** The selected tool; pressing it removes the tool. */
export function ToolChip({ toolRequest, onRemove }: ToolChipProps): ReactElement | null {
  const styles = useStyles();
  const labels = getChipLabels(toolRequest);
  if (!labels) return null;
  return (
    <Touchable aria-label={`Remove ${labels.name}`} onPress={onRemove} style={styles.target}>
      <View style={styles.chip}>
        <Icon name={labels.icon} size={15} color="accentText" />
        <Text variant="label" color="accentText" numberOfLines={1} style={styles.name}>
          {labels.name}
        </Text>
        <Icon name="close" size={15} color="accentText" />
      </View>
    </Touchable>
  );
}

function getChipLabels(request: ToolRequest): { name: string; icon: IconName } | null {
  if (request.tool === 'none') return null;
  if (request.tool === 'artifact') return ARTIFACT_LABELS[request.kind];
  if (request.tool !== 'audio') return TOOL_LABELS[request.tool];
  const { audio } = request;
  const { name, icon } = AUDIO_MODE_LABELS[audio.mode];
  return { name: audio.mode === 'script' ? name : `${name} · ${audio.durationSec} s`, icon };
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-end',
    maxWidth: '100%',
    paddingHorizontal: 12,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.accentBackground,
  },
  name: { flexShrink: 1 },
}));
