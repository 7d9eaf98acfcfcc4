import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import type { EntryAction } from '@/hooks/entryActions/EntryAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { styles } from './styles';

export function ActionButtons({ actions }: { actions: EntryAction[] }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <View style={styles.actionButtons}>
      {actions.map(({ label, icon, requiresConnection, onPress }) => (
        <Button
          key={label}
          variant="secondary"
          label={label}
          icon={icon}
          isDisabled={requiresConnection && !isOnline}
          onPress={onPress}
        />
      ))}
    </View>
  );
}
