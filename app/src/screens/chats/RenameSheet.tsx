import { zodResolver } from '@hookform/resolvers/zod';
import { conversationTitleSchema, LIMITS } from '@keel/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useRenameConversation } from '../../api/conversations';
import { getErrorMessage } from '../../api/errorMessages';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Sheet } from '../../components/Sheet';
import type { ConversationSummary } from './conversationRows';

const renameSchema = z.object({ title: conversationTitleSchema });

interface RenameFormProps {
  conversation: ConversationSummary;
  onClose: () => void;
}

export function RenameSheet({
  isOpen,
  ...props
}: RenameFormProps & { isOpen: boolean }): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={props.onClose} title="Rename chat">
      <RenameForm {...props} />
    </Sheet>
  );
}

function RenameForm({ conversation, onClose }: RenameFormProps): ReactElement {
  const rename = useRenameConversation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { title: conversation.title },
  });
  const submit = handleSubmit(({ title }) =>
    rename.mutate({ conversationId: conversation.id, title }, { onSuccess: onClose }),
  );
  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="title"
        label="Name"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        characterLimit={LIMITS.conversationTitleLength}
        error={rename.error ? getErrorMessage(rename.error) : undefined}
        onSubmitEditing={() => void submit()}
      />
      <Button label="Save" isLoading={rename.isPending} onPress={() => void submit()} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: 16 } });
