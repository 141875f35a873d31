import { zodResolver } from '@hookform/resolvers/zod';
import { displayNameSchema, LIMITS } from '@keel/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useUpdateUser } from '../../api/account';
import { getErrorMessage } from '../../api/errorMessages';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';

const nameFormSchema = z.object({ displayName: displayNameSchema });

interface NameFormProps {
  displayName: string;
  onSaved: () => void;
}

export function NameForm({ displayName, onSaved }: NameFormProps): ReactElement {
  const { mutate: updateUser, isPending } = useUpdateUser();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { displayName },
  });

  const submitForm = handleSubmit((changes) =>
    updateUser(changes, {
      onSuccess: onSaved,
      onError: (error) => setError('displayName', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        characterLimit={LIMITS.displayNameLength}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label="Save" isLoading={isPending} onPress={() => void submitForm()} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: 16 } });
