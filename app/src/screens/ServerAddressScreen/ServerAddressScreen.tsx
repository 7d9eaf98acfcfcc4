import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { StackHeader } from '@/components/Header';
import { PasswordField } from '@/components/PasswordField';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { TextField } from '@/components/TextField';
import { useServerAddressForm } from '@/hooks/settings/useServerAddressForm';

export function ServerAddressScreen(): ReactElement {
  const { values, addressError, passwordError, isPending, setValues, submitForm } =
    useServerAddressForm();
  const passwordRef = useRef<TextInput>(null);

  return (
    <Screen>
      <StackHeader title="Server address" />
      <ScrollContent>
        <AppText color="onSurfaceVariant">
          Sign in to the same server at another address. Your offline files, waiting changes, sync
          tasks and photo backup stay as they are.
        </AppText>
        <TextField
          label="New address"
          value={values.address}
          errorMessage={addressError}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={(address) => setValues({ address })}
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <PasswordField
          ref={passwordRef}
          label="Password"
          value={values.password}
          errorMessage={passwordError}
          autoComplete="current-password"
          returnKeyType="go"
          onChangeText={(password) => setValues({ password })}
          onSubmitEditing={submitForm}
        />
        <Button label="Save address" isBusy={isPending} onPress={submitForm} />
      </ScrollContent>
    </Screen>
  );
}
