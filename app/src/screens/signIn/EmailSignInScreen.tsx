import { zodResolver } from '@hookform/resolvers/zod';
import { authEndpoints, SIGN_IN_CODE_LENGTH } from '@keel/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { getSignInErrorMessage } from './signInErrors';
import { useRequestCode } from './signInMutations';

export function EmailSignInScreen(): ReactElement {
  const navigation = useNavigation();
  const { mutate: requestCode, isPending } = useRequestCode();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(authEndpoints.requestSignInCode.request),
    defaultValues: { email: '' },
  });

  const submitForm = handleSubmit(({ email }) => {
    if (isPending) return;
    requestCode(email, {
      onSuccess: () => navigation.navigate('CodeEntry', { email }),
      onError: (error) => setError('email', { message: getSignInErrorMessage(error) }),
    });
  });

  return (
    <FormScreen
      title="What’s your email?"
      subtitle={`We’ll send you a ${SIGN_IN_CODE_LENGTH}-digit code. No password needed.`}
      footer={<Button label="Send code" isLoading={isPending} onPress={() => void submitForm()} />}
    >
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={() => void submitForm()}
      />
    </FormScreen>
  );
}
