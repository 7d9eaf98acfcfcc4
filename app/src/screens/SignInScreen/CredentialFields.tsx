import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { OptionRow } from '@/components/OptionRow';
import { PasswordField } from '@/components/PasswordField';
import { SectionCard } from '@/components/SectionCard';
import { TextField } from '@/components/TextField';
import type { SignInForm } from '@/hooks/auth/useSignInForm';

export function CredentialFields({
  form,
  serverUrl,
}: {
  form: SignInForm;
  serverUrl: string;
}): ReactElement {
  const passwordRef = useRef<TextInput>(null);
  return (
    <>
      <SectionCard>
        <OptionRow
          icon="server-outline"
          label="Server"
          description={serverUrl}
          action={{
            label: 'Change',
            accessibilityLabel: 'Change server',
            onPress: form.changeServer,
          }}
        />
      </SectionCard>
      <TextField
        label="Username"
        value={form.values.username}
        autoFocus={!form.values.username}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(username) => form.setValues({ username })}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        ref={passwordRef}
        label="Password"
        value={form.values.password}
        errorMessage={form.errorMessage}
        autoComplete="current-password"
        returnKeyType="go"
        onChangeText={(password) => form.setValues({ password })}
        onSubmitEditing={form.submitForm}
      />
    </>
  );
}
