import { getYear } from 'date-fns/getYear';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AlbumPickerSheet } from '@/components/AlbumPickerSheet';
import { Button } from '@/components/Button';
import { OptionRow } from '@/components/OptionRow';
import { SwitchRow } from '@/components/SwitchRow';
import { WifiOnlyRow } from '@/components/WifiOnlyRow';
import { useBackupConfig } from '@/hooks/backup/useBackupConfig';
import { useDestinationPicker } from '@/hooks/backup/useDestinationPicker';
import { usePhotoAccess } from '@/hooks/backup/usePhotoAccess';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { useSession } from '@/hooks/useSession';
import { formatCount } from '@/utils/formatting';
import { styles } from './styles';

/** During set-up the destination comes last, because choosing it starts the uploads. */
export function BackupSettingRows(): ReactElement {
  const { photoBackup, platform } = useSession();
  const { pushScreen } = useAppNavigation();
  const config = useBackupConfig();
  const openDestinationPicker = useDestinationPicker();
  const isSetUp = config.destFolderId !== null;
  const yearFolderPath = `${config.destPath.at(-1)} › ${getYear(platform.clock.getTime())}`;

  return (
    <>
      {isSetUp && (
        <OptionRow
          hasChevron
          truncatesDescription
          icon="folder-outline"
          label="Destination"
          description={config.destPath.join(' › ')}
          onPress={openDestinationPicker}
        />
      )}
      <SourceRow />
      <SwitchRow
        icon="videocam-outline"
        label="Videos"
        description={config.includesVideos ? 'Backs up videos too' : 'Backs up photos only'}
        value={config.includesVideos}
        onChange={(includesVideos) => photoBackup.updateSettings({ includesVideos })}
      />
      <SwitchRow
        truncatesDescription
        icon="calendar-outline"
        label="Sort into years"
        description={isSetUp && config.byYear ? yearFolderPath : 'One folder for each year'}
        value={config.byYear}
        onChange={(byYear) => photoBackup.updateSettings({ byYear })}
      />
      <WifiOnlyRow
        value={config.wifiOnly}
        onChange={(wifiOnly) => photoBackup.updateSettings({ wifiOnly })}
      />
      {isSetUp ? (
        <SwitchRow
          icon="flash-outline"
          label="Focused backup"
          description="Keeps the screen on until done"
          value={config.focused}
          onChange={(isOn) => isOn && pushScreen('FocusedBackup')}
        />
      ) : (
        <View style={styles.section}>
          <Button label="Choose a folder and start" onPress={openDestinationPicker} />
        </View>
      )}
    </>
  );
}

function SourceRow(): ReactElement {
  const { photoBackup } = useSession();
  const openOverlay = useOpenOverlay();
  const { albumIds } = useBackupConfig();
  const { permission, extendAccess } = usePhotoAccess();

  if (permission === 'limited') {
    return (
      <OptionRow
        hasChevron
        icon="images-outline"
        label="Choose more photos"
        description="Add to the ones you selected"
        onPress={extendAccess}
      />
    );
  }
  const albumPicker = (
    <AlbumPickerSheet
      initialAlbumIds={albumIds}
      onSubmit={(selectedIds) => photoBackup.updateSettings({ albumIds: selectedIds })}
    />
  );
  return (
    <OptionRow
      hasChevron
      icon="albums-outline"
      label="Albums"
      description={albumIds ? formatCount(albumIds.length, 'album') : 'All photos'}
      onPress={() => openOverlay(albumPicker)}
    />
  );
}
