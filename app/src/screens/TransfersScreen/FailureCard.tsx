import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button, type ButtonProps } from '@/components/Button';
import { OptionRow } from '@/components/OptionRow';
import { SectionCard } from '@/components/SectionCard';
import { styles } from './styles';

interface FailureCardProps {
  title: string;
  statusText: string;
  errorMessage: string | null;
  actions: ButtonProps[];
}

/** A transfer or a write that has failed. */
export function FailureCard({
  title,
  statusText,
  errorMessage,
  actions,
}: FailureCardProps): ReactElement {
  return (
    <View style={styles.card}>
      <SectionCard>
        <OptionRow
          icon="alert-circle-outline"
          iconColor="danger"
          label={title}
          description={statusText}
        />
        <View style={styles.failureFooter}>
          <AppText role="alert" variant="bodySmall" color="danger" style={styles.failureMessage}>
            {errorMessage}
          </AppText>
          <View style={styles.failureButtons}>
            {actions.map((action) => (
              <Button key={action.label} variant="text" {...action} />
            ))}
          </View>
        </View>
      </SectionCard>
    </View>
  );
}
