import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { StackHeader } from '@/components/Header';
import { PasswordField } from '@/components/PasswordField';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useChangePasswordForm } from '@/hooks/settings/useChangePasswordForm';

export function ChangePasswordScreen(): ReactElement {
  const { values, fieldErrors, errorMessage, isPending, setValues, submitForm } =
    useChangePasswordForm();
  const newPasswordRef = useRef<TextInput>(null);
  const repeatedPasswordRef = useRef<TextInput>(null);

  return (
    <Screen>
      <StackHeader title="Password" />
      <ScrollContent>
        <AppText color="onSurfaceVariant">
          Changing your password signs out your other devices.
        </AppText>
        <PasswordField
          label="Current password"
          value={values.currentPassword}
          errorMessage={fieldErrors.currentPassword}
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={(currentPassword) => setValues({ currentPassword })}
          onSubmitEditing={() => newPasswordRef.current?.focus()}
        />
        <PasswordField
          ref={newPasswordRef}
          label="New password"
          value={values.newPassword}
          errorMessage={fieldErrors.newPassword}
          autoComplete="new-password"
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={(newPassword) => setValues({ newPassword })}
          onSubmitEditing={() => repeatedPasswordRef.current?.focus()}
        />
        <PasswordField
          ref={repeatedPasswordRef}
          label="Repeat new password"
          value={values.repeatedPassword}
          errorMessage={fieldErrors.repeatedPassword}
          autoComplete="new-password"
          returnKeyType="go"
          onChangeText={(repeatedPassword) => setValues({ repeatedPassword })}
          onSubmitEditing={submitForm}
        />
        <ErrorText message={errorMessage} />
        <Button label="Save password" isBusy={isPending} onPress={submitForm} />
      </ScrollContent>
    </Screen>
  );
}
