import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/ChoiceChips';
import { ErrorText } from '@/components/ErrorText';
import { FolderPickerSheet } from '@/components/FolderPickerSheet';
import { StackHeader } from '@/components/Header';
import { OptionRow } from '@/components/OptionRow';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionCard } from '@/components/SectionCard';
import { WifiOnlyRow } from '@/components/WifiOnlyRow';
import { SYNC_DIRECTIONS } from '@/constants/syncDirections';
import { useSyncTaskForm } from '@/hooks/sync/useSyncTaskForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOpenOverlay } from '@/hooks/useOverlays';

const DIRECTION_OPTIONS = (['two_way', 'upload', 'download'] as const).map((value) => ({
  value,
  label: SYNC_DIRECTIONS[value].label,
}));

export function AddSyncTaskScreen(): ReactElement {
  const { goBack } = useAppNavigation();
  const openOverlay = useOpenOverlay();
  const { values, updateValues, directoryPick, submission } = useSyncTaskForm(goBack);
  const { directory, remoteFolder, direction, wifiOnly } = values;

  function openFolderPicker(): void {
    openOverlay(
      <FolderPickerSheet
        title="Folder on your server"
        submitLabel="Choose this folder"
        allowsReadOnly
        onSubmit={async (pickedFolder) => updateValues({ remoteFolder: pickedFolder })}
      />,
    );
  }

  return (
    <Screen>
      <StackHeader title="Add sync task" />
      <ScrollContent>
        <SectionCard>
          <OptionRow
            icon="phone-portrait-outline"
            label="Folder on this phone"
            description={directory?.name ?? 'Not chosen'}
            truncatesDescription
            hasChevron
            onPress={directoryPick.runAction}
          />
          <ErrorText message={directoryPick.errorMessage} />
          <OptionRow
            icon="server-outline"
            label="Folder on your server"
            description={remoteFolder?.path.map(({ name }) => name).join(' › ') ?? 'Not chosen'}
            truncatesDescription
            hasChevron
            onPress={openFolderPicker}
          />
          <WifiOnlyRow value={wifiOnly} onChange={(value) => updateValues({ wifiOnly: value })} />
        </SectionCard>
        <ChoiceChips
          title="Direction"
          options={DIRECTION_OPTIONS}
          value={direction}
          onChange={(value) => updateValues({ direction: value })}
        />
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {SYNC_DIRECTIONS[direction].description} If a file changes on both sides, both copies are
          kept.
        </AppText>
        <ErrorText message={submission.errorMessage} />
        <Button
          label="Start syncing"
          isDisabled={!directory || !remoteFolder}
          isBusy={submission.isPending}
          onPress={submission.runAction}
        />
      </ScrollContent>
    </Screen>
  );
}
