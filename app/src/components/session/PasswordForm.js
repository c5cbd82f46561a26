import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from '../../hooks/useAction';
import { useIsOffline, useSession } from '../../hooks/useSession';
import { Button, FailureNotice, FormField, IconButton, OfflineReason } from '../common';

export function PasswordForm() {
  const isOffline = useIsOffline();
  const signIn = useAction({ mutationFn: useSession().signIn });
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { login: '', password: '' },
  });
  const [showsPassword, setShowsPassword] = useState(false);
  const submit = handleSubmit((credentials) => signIn.run(credentials));

  return (
    <>
      <FormField
        control={control}
        name="login"
        rules={{ validate: (login) => login.trim() !== '' || 'Enter your login' }}
        label="Login"
        icon="person-outline"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={254}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        rules={{ required: 'Enter your password' }}
        label="Password"
        icon="lock-closed-outline"
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        secureTextEntry={!showsPassword}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
        accessory={
          <IconButton
            label={showsPassword ? 'Hide what I type' : 'Show what I type'}
            icon={showsPassword ? 'eye-off-outline' : 'eye-outline'}
            tone="muted"
            onPress={() => setShowsPassword(!showsPassword)}
          />
        }
      />
      {!isOffline && <FailureNotice error={signIn.error} />}
      <OfflineReason action="sign in with your password" />
      <Button label="Sign in" isBusy={signIn.isPending} onPress={submit} />
    </>
  );
}
