import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { BackupStatusTile } from '@/components/BackupStatusTile';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { DARK_THEME } from '@/constants/themes';
import { useBackupProgress } from '@/hooks/backup/useBackupProgress';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useSession } from '@/hooks/useSession';
import { AppThemeContext } from '@/providers/contexts';
import { isInProgress } from '@/services/backup/backupStatus';
import { styles } from './styles';

export function FocusedBackupScreen(): ReactElement {
  const { photoBackup } = useSession();
  const { goBack } = useAppNavigation();
  const isFocused = useIsFocused();
  const { status, title, detail, fraction, currentAsset, errorMessage } = useBackupProgress();
  const isTextLarge = useIsTextLarge();
  const isRunning = isInProgress(status);

  useFocusEffect(
    useCallback(() => {
      photoBackup.updateSettings({ focused: true, isPaused: false });
      return () => photoBackup.updateSettings({ focused: false });
    }, [photoBackup]),
  );

  return (
    <AppThemeContext value={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.dimmed}>
            <BackupStatusTile size={isTextLarge ? 72 : 144} />
          </View>
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {currentAsset?.name ?? 'Focused backup'}
          </AppText>
          <AppText
            role="heading"
            aria-live="polite"
            variant="title"
            color="onSurfaceVariant"
            style={styles.text}
          >
            {title}
          </AppText>
          <View style={[styles.progress, styles.dimmed]}>
            <ProgressBar fraction={fraction} label="Focused backup progress" />
          </View>
          <AppText color="onSurfaceVariant" style={styles.text}>
            {errorMessage ?? detail}
          </AppText>
          {isRunning && (
            <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.hint}>
              The screen stays on until backup is done. Keep Hayloft open and your phone charging.
            </AppText>
          )}
        </ScrollView>
        <View style={styles.footer}>
          <Button
            variant="secondary"
            label={isRunning ? 'End focused backup' : 'Done'}
            onPress={goBack}
          />
        </View>
      </SafeAreaView>
    </AppThemeContext>
  );
}
