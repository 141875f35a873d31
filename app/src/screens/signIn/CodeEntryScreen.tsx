import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@keel/core';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { showToast } from '../../components/toastStore';
import type { ScreenProps } from '../../navigation/routes';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { getSignInErrorMessage } from './signInErrors';
import { useCodeSignIn, useRequestCode } from './signInMutations';

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>): ReactElement {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const signIn = useCodeSignIn(email);
  const codeRequest = useRequestCode();
  const error = signIn.error ?? codeRequest.error;

  function changeCode(nextCode: string): void {
    if (signIn.isPending || nextCode === code) return;
    setCode(nextCode);
    signIn.reset();
    if (codeRequest.isError) codeRequest.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) signIn.mutate(nextCode);
  }

  function resendCode(): void {
    if (signIn.isPending) return;
    signIn.reset();
    codeRequest.mutate(email, {
      onSuccess() {
        setCode('');
        setResendCount(resendCount + 1);
        showToast('We sent a new code.');
      },
    });
  }

  return (
    <FormScreen
      title="Check your email"
      subtitle={`We sent a code to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
      footer={
        <Button
          label="Sign in"
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={signIn.isPending}
          onPress={() => signIn.mutate(code)}
        />
      }
    >
      <CodeField
        code={code}
        error={error ? getSignInErrorMessage(error) : undefined}
        onChange={changeCode}
      />
      <ResendButton key={resendCount} isLoading={codeRequest.isPending} onPress={resendCode} />
    </FormScreen>
  );
}
