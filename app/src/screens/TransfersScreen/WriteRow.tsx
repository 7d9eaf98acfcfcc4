import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { OptionRow } from '@/components/OptionRow';
import { SectionCard } from '@/components/SectionCard';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import type { QueuedWrite } from '@/services/writes/WriteQueue';
import { styles } from './styles';

const STATUS_TEXTS = {
  pending: 'Waiting to be sent',
  failed: 'Not saved. Later changes wait for this one.',
  refused: 'Refused by the server',
};

export function WriteRow({
  write,
  description,
}: {
  write: QueuedWrite;
  description: string;
}): ReactElement {
  const { writeQueue } = useSession();
  const { showError } = useToast();
  const { status } = write;

  return (
    <View style={styles.writeRow}>
      <SectionCard>
        <OptionRow
          icon={status === 'pending' ? 'time-outline' : 'alert-circle-outline'}
          label={description}
          description={STATUS_TEXTS[status]}
        />
        <ErrorText message={write.error} />
        {status !== 'pending' && (
          <View style={styles.writeButtons}>
            <Button
              variant="text"
              label={status === 'failed' ? 'Discard' : 'Dismiss'}
              onPress={() => writeQueue.discardWrite(write).catch(showError)}
            />
            {status === 'failed' && (
              <Button
                variant="text"
                label="Retry"
                onPress={() => writeQueue.retryWrite(write).catch(showError)}
              />
            )}
          </View>
        )}
      </SectionCard>
    </View>
  );
}
