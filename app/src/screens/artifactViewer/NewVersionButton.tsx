import { messageTextSchema, type ArtifactSummary, type Message } from '@keel/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppConfig } from '../../api/account';
import { useReviseArtifact } from '../../api/artifacts';
import { getErrorMessage } from '../../api/errorMessages';
import { Button } from '../../components/Button';
import { formatCredits } from '../../components/formatCredits';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useIsOnline } from '../../hooks/useIsOnline';

interface NewVersionButtonProps {
  artifact: ArtifactSummary;
  onCreated: (artifactId: string) => void;
}

/** Asks for an instruction. It is kept until a version is made, and shown again after a failure. */
export function NewVersionButton({ artifact, onCreated }: NewVersionButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const price = useAppConfig().data?.creditCosts.artifact;
  const revision = useReviseArtifact(artifact);
  const [isOpen, setIsOpen] = useState(false);
  const [instruction, setInstruction] = useState('');
  const close = (): void => setIsOpen(false);
  const limitMessage = messageTextSchema.safeParse(instruction).error?.issues[0]?.message;

  function handleSettled(reply: Message | undefined): void {
    if (!reply?.artifact) return setIsOpen(true);
    setInstruction('');
    onCreated(reply.artifact.id);
  }

  return (
    <>
      <Button
        label={revision.isPending ? 'Working on it…' : 'New version'}
        aria-live="polite"
        disabled={revision.isPending || !isOnline}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <Sheet
        isOpen={isOpen}
        onClose={close}
        title="New version"
        footer={
          <Button
            label={price === undefined ? 'Create' : `Create · ${formatCredits(price)}`}
            isLoading={revision.isPending}
            disabled={price === undefined || !!limitMessage || instruction.trim() === ''}
            onPress={() =>
              revision.mutate({ instruction, onAccepted: close }, { onSettled: handleSettled })
            }
          />
        }
      >
        <TextField
          label="What should change?"
          hint={`Starts from version ${artifact.version}, which is kept.`}
          multiline
          autoFocus
          value={instruction}
          onChangeText={setInstruction}
          error={limitMessage ?? describeFailure(revision.error, revision.data)}
        />
      </Sheet>
    </>
  );
}

function describeFailure(error: Error | null, reply: Message | undefined): string | undefined {
  if (error) return getErrorMessage(error);
  if (reply?.status !== 'failed') return undefined;
  return `Keel couldn’t make this version. ${formatCredits(reply.price)} refunded.`;
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
