import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { usePhotoAccess } from '@/hooks/backup/usePhotoAccess';
import { styles } from './styles';

export function PermissionRequest(): ReactElement {
  const { permission, requestAccess, openSettings } = usePhotoAccess();
  return (
    <View style={styles.section}>
      {permission === 'denied' ? (
        <>
          <AppText variant="bodySmall">
            Hayloft needs access to your photos and videos to back them up. Allow it in the Settings
            app.
          </AppText>
          <Button label="Open Settings" onPress={openSettings} />
        </>
      ) : (
        <Button label="Set up photo backup" onPress={requestAccess} />
      )}
    </View>
  );
}
