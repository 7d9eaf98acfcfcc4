import type { ReactElement } from 'react';
import type { EntryAction } from '@/hooks/entryActions/EntryAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useCloseOverlay } from '@/hooks/useOverlays';
import { OptionRow } from '../OptionRow';
import { SectionCard } from '../SectionCard';
import { Sheet } from '../Sheet';

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  actions: EntryAction[];
}

export function MenuSheet({ title, subtitle, actions }: MenuSheetProps): ReactElement {
  const closeOverlay = useCloseOverlay();
  const isOnline = useIsOnline();

  function runAction(action: EntryAction): void {
    closeOverlay();
    action.onPress();
  }

  return (
    <Sheet title={title} subtitle={subtitle}>
      <SectionCard>
        {actions.map((action) => {
          const isDisabled = action.requiresConnection && !isOnline;
          return (
            <OptionRow
              key={action.label}
              icon={action.icon}
              label={action.label}
              description={isDisabled ? 'Unavailable offline' : action.description}
              isDestructive={action.isDestructive}
              isDisabled={isDisabled}
              onPress={() => runAction(action)}
            />
          );
        })}
      </SectionCard>
    </Sheet>
  );
}
