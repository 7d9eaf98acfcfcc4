import { useStore } from 'zustand';
import { canReadLibrary, type PhotoPermission } from '@/platform/photoLibrary';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

interface PhotoAccess {
  permission: PhotoPermission;
  hasAccess: boolean;
  requestAccess(): void;
  extendAccess(): void;
  openSettings(): void;
}

export function usePhotoAccess(): PhotoAccess {
  const { photoBackup, platform } = useSession();
  const { showError } = useToast();
  const permission = useStore(photoBackup.stateStore, (state) => state.permission);
  return {
    permission,
    hasAccess: canReadLibrary(permission),
    requestAccess: () => photoBackup.requestPermission().catch(showError),
    extendAccess: () => photoBackup.extendLimitedAccess().catch(showError),
    openSettings: () => platform.photoLibrary.openPermissionSettings().catch(showError),
  };
}
