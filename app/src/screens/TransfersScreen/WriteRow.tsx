import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OptionRow } from '@/components/OptionRow';
import { SectionCard } from '@/components/SectionCard';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import type { QueuedWrite } from '@/services/writes/WriteQueue';
import { FailureCard } from './FailureCard';
import { styles } from './styles';

export function WriteRow({
  write,
  description,
}: {
  write: QueuedWrite;
  description: string;
}): ReactElement {
  const { writeQueue } = useSession();
  const { showError } = useToast();
  const discardWrite = (): Promise<void> => writeQueue.discardWrite(write).catch(showError);
  const retryWrite = (): Promise<void> => writeQueue.retryWrite(write).catch(showError);

  switch (write.status) {
    case 'pending':
      return (
        <View style={styles.card}>
          <SectionCard>
            <OptionRow icon="time-outline" label={description} description="Waiting to be sent" />
          </SectionCard>
        </View>
      );
    case 'failed':
      return (
        <FailureCard
          title={description}
          statusText="Not saved. Later changes wait for this one."
          errorMessage={write.error}
          actions={[
            { label: 'Discard', onPress: discardWrite },
            { label: 'Retry', onPress: retryWrite },
          ]}
        />
      );
    case 'refused':
      return (
        <FailureCard
          title={description}
          statusText="Refused by the server"
          errorMessage={write.error}
          actions={[{ label: 'Dismiss', onPress: discardWrite }]}
        />
      );
  }
}
