import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTransferProgress } from '@/hooks/transfers/useTransferProgress';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';
import { styles } from './styles';

export function TransferProgress({
  transferId,
  name,
}: {
  transferId: string;
  name: string;
}): ReactElement {
  const { fraction, text } = useTransferProgress(transferId);
  return (
    <View style={styles.progress}>
      <AppText variant="caption" color="onSurfaceVariant">
        {text}
      </AppText>
      <ProgressBar fraction={fraction} label={`Progress of ${name}`} />
    </View>
  );
}
