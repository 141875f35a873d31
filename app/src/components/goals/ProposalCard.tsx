import type { Message, Proposal } from '@keel/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { setProposalStatus, useProposalStatus } from '../../api/proposals';
import type { ProposalChanges } from '../../stores/goals/edits/proposalEdits';
import {
  applyProposal,
  undoProposal,
  useCanUndoProposal,
} from '../../stores/goals/proposalActions';
import { Button } from '../Button';
import { Card } from '../Card';
import { playSuccessHaptic } from '../haptics';
import { Text } from '../Text';
import { PendingChanges } from './proposal/PendingChanges';
import { useProposalDraftStore } from './proposal/proposalDraftStore';
import { ProposalHeader } from './proposal/ProposalHeader';
import { AcceptedRow } from './proposal/ProposalRows';

type ProposalMessage = Pick<Message, 'id' | 'conversationId' | 'proposal'>;

/** The changes that a reply suggests. Nothing changes until the user accepts them. */
export function ProposalCard({ message }: { message: ProposalMessage }): ReactElement | null {
  return (
    message.proposal && (
      <ProposalContent key={message.id} message={message} proposal={message.proposal} />
    )
  );
}

function ProposalContent({
  message,
  proposal,
}: {
  message: ProposalMessage;
  proposal: Proposal;
}): ReactElement {
  const changes = useProposalDraftStore((drafts) => drafts[message.id]?.editedChanges) ?? proposal;
  const status = useProposalStatus(message.id, proposal);
  // The phone's own record counts too, because a refetch can overtake the status request.
  const canUndo = useCanUndoProposal(message.id);
  const isAccepted = canUndo || status === 'accepted';

  function acceptChanges(selectedChanges: ProposalChanges): void {
    if (!applyProposal(message.id, selectedChanges)) return;
    playSuccessHaptic();
    setProposalStatus(message, proposal, 'accepted');
  }

  function undoChanges(): void {
    if (undoProposal(message.id)) setProposalStatus(message, proposal, 'pending');
  }

  return (
    <Card role="group" aria-label="Suggested changes" style={styles.card}>
      <ProposalHeader changes={changes} isAccepted={isAccepted} />
      {isAccepted ? (
        <View>
          {proposal.rows.map(({ taskId }) => (
            <AcceptedRow key={taskId} taskId={taskId} />
          ))}
        </View>
      ) : (
        <PendingChanges messageId={message.id} changes={changes} onAccept={acceptChanges} />
      )}
      {canUndo && (
        // Undo is beside the position of the accept button, so that a double tap does not undo.
        <View style={styles.undoRow}>
          <Text variant="small" color="textSecondary" style={styles.undoText}>
            Changed your mind?
          </Text>
          <Button
            label="Undo"
            aria-label="Undo these changes"
            variant="outline"
            size="small"
            onPress={undoChanges}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  undoRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  undoText: { flex: 1 },
});
