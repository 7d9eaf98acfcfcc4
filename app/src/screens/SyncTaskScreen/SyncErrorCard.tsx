import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { SectionCard } from '@/components/SectionCard';
import type { SyncError } from '@/database/syncTaskRepository';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { styles } from './styles';

export function SyncErrorCard({
  taskId,
  error,
}: {
  taskId: string;
  error: SyncError;
}): ReactElement {
  const { folderSync, platform } = useSession();
  const { showError } = useToast();

  async function pickDirectoryAgain(): Promise<void> {
    const directory = await platform.directoryAccess.pickDirectory();
    if (directory) await folderSync.replaceDirectory(taskId, directory);
  }

  return (
    <SectionCard title="Sync has stopped">
      <View style={styles.errorContent}>
        <ErrorText message={error.message} />
        {error.isDirectoryUnavailable && (
          <Button
            label="Choose the folder again"
            onPress={() => pickDirectoryAgain().catch(showError)}
          />
        )}
      </View>
    </SectionCard>
  );
}
