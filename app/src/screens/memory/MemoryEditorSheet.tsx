import { zodResolver } from '@hookform/resolvers/zod';
import {
  LIMITS,
  memoryContentSchema,
  memoryKindSchema,
  type MemoryContent,
  type MemoryItem,
} from '@keel/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import { useSaveMemoryItem } from '../../api/memory';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/ChipRow';
import { DiscardSheet } from '../../components/DiscardSheet';
import { FormTextField } from '../../components/FormTextField';
import { Sheet } from '../../components/Sheet';
import { MEMORY_KIND_LABELS } from './memoryKinds';

const KIND_OPTIONS = memoryKindSchema.options.map((value) => ({
  value,
  label: MEMORY_KIND_LABELS[value],
}));

interface MemoryEditorSheetProps {
  /** Absent when the sheet adds an item. */
  item?: MemoryItem;
  onClosed: () => void;
}

/** Opens when it is mounted. Unmount it in `onClosed`. */
export function MemoryEditorSheet({ item, onClosed }: MemoryEditorSheetProps): ReactElement {
  const [itemId] = useState(() => item?.id ?? randomUUID());
  const [status, setStatus] = useState<'editing' | 'confirmingDiscard' | 'closed'>('editing');
  const saveItem = useSaveMemoryItem(item === undefined);
  const { control, handleSubmit, formState } = useForm<MemoryContent>({
    resolver: zodResolver(memoryContentSchema),
    defaultValues: { kind: item?.kind ?? 'fact', text: item?.text ?? '' },
  });
  const { isDirty } = formState;
  const { field: kindField } = useController({ control, name: 'kind' });

  const closeSheet = (): void => setStatus('closed');
  const submitForm = handleSubmit((content) => {
    if (isDirty) saveItem.mutate({ itemId, ...content }, { onSuccess: closeSheet });
    else closeSheet();
  });

  return (
    <Sheet
      isOpen={status !== 'closed'}
      onClose={() => setStatus(isDirty ? 'confirmingDiscard' : 'closed')}
      onClosed={onClosed}
      title={item ? 'Edit memory' : 'Add a memory'}
      footer={
        <Button label="Save" isLoading={saveItem.isPending} onPress={() => void submitForm()} />
      }
    >
      <View style={styles.fields}>
        <FormTextField
          control={control}
          name="text"
          label="What should Keel remember?"
          placeholder="I do my best work before noon"
          characterLimit={LIMITS.memoryTextLength}
          error={saveItem.error ? getErrorMessage(saveItem.error) : undefined}
          multiline
          autoFocus
        />
        <ChipRow
          label="Kind"
          options={KIND_OPTIONS}
          value={kindField.value}
          onChange={kindField.onChange}
          isWrapping
        />
      </View>
      <DiscardSheet
        isOpen={status === 'confirmingDiscard'}
        onClose={() => setStatus('editing')}
        onDiscard={closeSheet}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ fields: { gap: 8 } });
