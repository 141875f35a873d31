import type { ToolRequest } from '@keel/core';
import { useState, type ReactElement } from 'react';
import { useAppConfig } from '../../../api/account';
import { Button } from '../../Button';
import { QueryContent } from '../../QueryContent';
import { Sheet } from '../../Sheet';
import { TOOL_LABELS, type SelectableTool } from '../toolLabels';
import { ArtifactKindList } from './ArtifactKindList';
import { AudioOptionsForm } from './AudioOptionsForm';
import { ToolList } from './ToolList';

interface ToolSheetProps {
  isOpen: boolean;
  onClose: () => void;
  value: ToolRequest;
  onChange: (toolRequest: ToolRequest) => void;
}

/** Lists the tools with their prices. Audio and Artifact ask for their options in a second step. */
export function ToolSheet({ isOpen, onClose, value, onChange }: ToolSheetProps): ReactElement {
  const configQuery = useAppConfig();
  const [optionsTool, setOptionsTool] = useState<'audio' | 'artifact' | null>(null);
  const showToolList = (): void => setOptionsTool(null);

  function selectRequest(toolRequest: ToolRequest): void {
    onChange(toolRequest);
    onClose();
  }

  function selectTool(tool: SelectableTool): void {
    if (tool === 'audio' || tool === 'artifact') setOptionsTool(tool);
    else selectRequest({ tool });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={showToolList}
      title={optionsTool ? TOOL_LABELS[optionsTool].name : 'Tools'}
      footer={optionsTool && <Button label="All tools" variant="ghost" onPress={showToolList} />}
    >
      <QueryContent query={configQuery}>
        {(config) => (
          <>
            {optionsTool === null && (
              <ToolList config={config} value={value.tool} onSelect={selectTool} />
            )}
            {optionsTool === 'artifact' && (
              <ArtifactKindList
                value={value.tool === 'artifact' ? value.kind : undefined}
                onSelect={(kind) => selectRequest({ tool: 'artifact', kind })}
              />
            )}
            {optionsTool === 'audio' && (
              <AudioOptionsForm
                config={config}
                initialValue={value.tool === 'audio' ? value.audio : undefined}
                onSubmit={(audio) => selectRequest({ tool: 'audio', audio })}
              />
            )}
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}
