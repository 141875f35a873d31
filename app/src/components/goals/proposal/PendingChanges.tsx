import { xor } from 'es-toolkit/array/xor';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProposalChanges } from '../../../stores/goals/edits/proposalEdits';
import { useGoalRecords } from '../../../stores/goals/goalStore';
import { useGoalSyncState } from '../../../stores/goals/goalSync';
import { Button } from '../../Button';
import { Text } from '../../Text';
import { useOpeningCount } from '../useOpeningCount';
import { updateProposalDraft, useProposalDraftStore } from './proposalDraftStore';
import { ProposalEditorSheet } from './ProposalEditorSheet';
import { PendingRow } from './ProposalRows';
import { getAcceptLabel, getStaleReason } from './proposalText';

interface PendingChangesProps {
  messageId: string;
  changes: ProposalChanges;
  /** Receives the rows that are selected and still apply. */
  onAccept: (selectedChanges: ProposalChanges) => void;
}

export function PendingChanges({
  messageId,
  changes,
  onAccept,
}: PendingChangesProps): ReactElement {
  const { newGoal, rows } = changes;
  const deselectedTaskIds =
    useProposalDraftStore((drafts) => drafts[messageId]?.deselectedTaskIds) ?? [];
  const hasSynced = useGoalSyncState().status === 'ready';
  const applicableRows = useGoalRecords((records) =>
    rows.filter((row) => getStaleReason(row, records.getTask(row.taskId), hasSynced) === null),
  );
  const selectedRows = applicableRows.filter((row) => !deselectedTaskIds.includes(row.taskId));
  const selectedChanges = { newGoal, rows: selectedRows };
  const isEditable = newGoal !== null || applicableRows.some((row) => row.type !== 'complete_task');
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const openingCount = useOpeningCount(isEditorOpen);

  function saveEdits(editedChanges: ProposalChanges): void {
    updateProposalDraft(messageId, { editedChanges });
    setIsEditorOpen(false);
  }

  return (
    <>
      <View>
        {rows.map((row) => (
          <PendingRow
            key={row.taskId}
            row={row}
            isSelected={selectedRows.includes(row)}
            onToggle={() =>
              updateProposalDraft(messageId, {
                deselectedTaskIds: xor(deselectedTaskIds, [row.taskId]),
              })
            }
          />
        ))}
      </View>
      {newGoal || applicableRows.length > 0 ? (
        <View style={styles.buttons}>
          <Button
            label={getAcceptLabel(selectedChanges)}
            size="small"
            disabled={!newGoal && selectedRows.length === 0}
            onPress={() => onAccept(selectedChanges)}
            style={styles.acceptButton}
          />
          {isEditable && (
            <Button
              label="Edit"
              variant="outline"
              size="small"
              onPress={() => setIsEditorOpen(true)}
            />
          )}
        </View>
      ) : (
        <Text variant="small" color="textSecondary">
          {hasSynced ? 'Nothing left to change.' : 'Waiting for your tasks to load.'}
        </Text>
      )}
      <ProposalEditorSheet
        key={openingCount}
        isOpen={isEditorOpen}
        changes={changes}
        onSave={saveEdits}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  acceptButton: { flex: 1 },
});
