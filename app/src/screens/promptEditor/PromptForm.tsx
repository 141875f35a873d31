import { zodResolver } from '@hookform/resolvers/zod';
import { promptContentSchema, type PromptContent, type SavedPrompt } from '@keel/core';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import { useSavePrompt } from '../../api/prompts';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/toastStore';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { PromptMenu } from './PromptMenu';

/** Shows and edits `prompt`, or creates a prompt when it is absent. */
export function PromptForm({ prompt }: { prompt?: SavedPrompt }): ReactElement {
  const navigation = useNavigation();
  const [promptId] = useState(() => prompt?.id ?? randomUUID());
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const savePrompt = useSavePrompt();
  const { control, handleSubmit, setFocus, formState } = useForm<PromptContent>({
    resolver: zodResolver(promptContentSchema),
    defaultValues: { title: prompt?.title ?? '', body: prompt?.body ?? '' },
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(formState.isDirty);
  const unchangedPrompt = formState.isDirty ? undefined : prompt;

  function leaveScreen(toastMessage: string): void {
    showToast(toastMessage);
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = handleSubmit((content) =>
    savePrompt.mutate({ promptId, ...content }, { onSuccess: () => leaveScreen('Prompt saved') }),
  );

  const footer = unchangedPrompt ? (
    <Button
      label="Use in a new chat"
      onPress={() => navigation.navigate('Chat', { text: unchangedPrompt.body })}
    />
  ) : (
    <>
      {savePrompt.error && <ErrorText message={getErrorMessage(savePrompt.error)} />}
      <Button label="Save" isLoading={savePrompt.isPending} onPress={() => void submitForm()} />
    </>
  );

  return (
    <FormScreen
      title={prompt ? 'Saved prompt' : 'New prompt'}
      headerRight={
        unchangedPrompt && (
          <IconButton
            icon="ellipsis-horizontal"
            label="More options"
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
      footer={footer}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title (optional)"
        placeholder="Weekly update"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('body')}
      />
      <FormTextField
        control={control}
        name="body"
        label="Prompt"
        placeholder="Turn my notes into a short update: what shipped, what’s stuck, what’s next."
        multiline
        style={styles.body}
      />
      {prompt && (
        <PromptMenu
          prompt={prompt}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          onDeleted={() => leaveScreen('Prompt deleted')}
        />
      )}
      {discardSheet}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 240 } });
