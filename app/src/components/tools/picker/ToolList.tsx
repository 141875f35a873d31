import type { AppConfig, CreditCosts, Tool, ToolAvailability } from '@keel/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TOOL_LABELS, type SelectableTool } from '../toolLabels';
import { OptionRow } from './OptionRow';

const TOOLS: SelectableTool[] = ['web', 'image', 'video', 'audio', 'artifact', 'thinking'];

interface ToolListProps {
  config: AppConfig;
  value: Tool;
  onSelect: (tool: SelectableTool) => void;
}

export function ToolList({ config, value, onSelect }: ToolListProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Tool">
      {TOOLS.map((tool) => (
        <OptionRow
          key={tool}
          {...TOOL_LABELS[tool]}
          price={formatToolPrice(config.creditCosts, tool)}
          isSelected={tool === value}
          isAvailable={isToolAvailable(config.toolAvailability, tool)}
          onPress={() => onSelect(tool)}
        />
      ))}
    </View>
  );
}

function formatToolPrice(costs: CreditCosts, tool: SelectableTool): string {
  if (tool === 'web') return `+${costs.webSurcharge}`;
  if (tool === 'thinking') return `+${costs.thinkingSurcharge}`;
  if (tool === 'audio') return `${costs.audioPer30Seconds} per 30 s`;
  return String(costs[tool]);
}

function isToolAvailable(availability: ToolAvailability, tool: SelectableTool): boolean {
  if (tool === 'audio') return availability.speech || availability.sound_effect;
  return availability[tool === 'artifact' ? 'text' : tool];
}
