import type { ReactElement, ReactNode } from 'react';
import type { EntryListState } from '@/hooks/entries/useEntryList';
import { useFolderPrefs } from '@/hooks/entries/useFolderPrefs';
import { canAddToFolder } from '@/hooks/entryActions/EntryAction';
import { useUploadPicker } from '@/hooks/transfers/useUploadPicker';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ButtonProps } from '../Button';
import { EntryBrowser } from '../EntryBrowser';
import { SortBar } from './SortBar';

interface FolderBrowserProps {
  folderId: string;
  list: EntryListState;
  header: ReactNode;
  children: ReactNode;
}

export function FolderBrowser({
  folderId,
  list,
  header,
  children,
}: FolderBrowserProps): ReactElement {
  const [{ view }] = useFolderPrefs(folderId);
  const pickAndUpload = useUploadPicker();
  const isOnline = useIsOnline();
  const uploadAction: ButtonProps = {
    label: 'Upload',
    icon: 'cloud-upload-outline',
    isDisabled: !isOnline,
    onPress: () => pickAndUpload({ parentId: folderId }),
  };

  return (
    <EntryBrowser
      list={list}
      view={view}
      header={header}
      emptyState={{
        icon: 'folder-open-outline',
        title: 'This folder is empty',
        action: canAddToFolder(list.folder) ? uploadAction : undefined,
      }}
    >
      {children}
      <SortBar folderId={folderId} list={list} />
    </EntryBrowser>
  );
}
