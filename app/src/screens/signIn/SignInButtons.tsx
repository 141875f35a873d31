import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppConfig } from '../../api/account';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { getSignInErrorMessage } from './signInErrors';
import { useProviderSignIn } from './signInMutations';

const PROVIDERS = [
  { name: 'apple', label: 'Continue with Apple', icon: 'logo-apple', variant: 'inverse' },
  { name: 'google', label: 'Continue with Google', icon: 'logo-google', variant: 'outline' },
] as const;

export function SignInButtons(): ReactElement {
  const navigation = useNavigation();
  const { data: config } = useAppConfig();
  const {
    mutate: signIn,
    reset,
    error,
    isPending,
    variables: activeProvider,
  } = useProviderSignIn();
  // Until the configuration arrives both are shown, so that the usual layout does not shift.
  const providers = PROVIDERS.filter(({ name }) => config?.[`${name}ClientId`] !== null);

  function openEmailSignIn(): void {
    reset();
    navigation.navigate('EmailSignIn');
  }

  return (
    <View style={styles.buttons}>
      {error && <ErrorText message={getSignInErrorMessage(error)} align="center" />}
      {providers.map(({ name, ...appearance }) => (
        <Button
          key={name}
          {...appearance}
          isLoading={isPending && activeProvider === name}
          disabled={isPending && activeProvider !== name}
          onPress={() => signIn(name)}
        />
      ))}
      <Button
        label="Continue with email"
        icon="mail-outline"
        variant={providers.length > 0 ? 'outline' : 'inverse'}
        disabled={isPending}
        onPress={openEmailSignIn}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: 12 } });
