import type { ReactElement } from 'react';
import { SectionCard } from '@/components/SectionCard';
import { usePhotoAccess } from '@/hooks/backup/usePhotoAccess';
import { BackupNotices } from './BackupNotices';
import { BackupSettingRows } from './BackupSettingRows';
import { BackupSummary } from './BackupSummary';
import { PermissionRequest } from './PermissionRequest';

export function PhotoBackupCard(): ReactElement {
  const { hasAccess } = usePhotoAccess();
  return (
    <SectionCard>
      <BackupSummary />
      {hasAccess ? (
        <>
          <BackupNotices />
          <BackupSettingRows />
        </>
      ) : (
        <PermissionRequest />
      )}
    </SectionCard>
  );
}
