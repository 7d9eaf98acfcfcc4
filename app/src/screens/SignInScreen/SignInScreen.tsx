import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { TextField } from '@/components/TextField';
import { useSignInForm } from '@/hooks/auth/useSignInForm';
import { Brand } from './Brand';
import { CredentialFields } from './CredentialFields';
import { styles } from './styles';

export function SignInScreen(): ReactElement {
  const form = useSignInForm();
  const submitLabel = form.serverUrl ? 'Sign in' : 'Connect';

  return (
    <Screen>
      <ScrollContent>
        <View style={styles.form}>
          <Brand isCompact={form.serverUrl !== null} />
          {form.expiryMessage !== null && (
            <Banner icon="lock-closed-outline" message={form.expiryMessage} />
          )}
          {form.serverUrl ? (
            <CredentialFields form={form} serverUrl={form.serverUrl} />
          ) : (
            <TextField
              label="Server address"
              placeholder="nas.example.com"
              value={form.values.address}
              errorMessage={form.errorMessage}
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="go"
              onChangeText={(address) => form.setValues({ address })}
              onSubmitEditing={form.submitForm}
            />
          )}
          <Button
            label={form.canRetry ? 'Retry' : submitLabel}
            isBusy={form.isPending}
            onPress={form.submitForm}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}
