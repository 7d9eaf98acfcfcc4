import type { FileEntry } from '@hayloft/contract/entries';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useEntryList } from '@/hooks/entries/useEntryList';
import type { ListSource } from '@/services/entries/listSources';
import { styles } from './styles';
import { SubFolderList } from './SubFolderList';

interface PickerRootListProps {
  source: ListSource;
  onOpen(folder: FileEntry): void;
}

/** The top level of a location that is not itself a folder, such as Team Folders. */
export function PickerRootList({ source, onOpen }: PickerRootListProps): ReactElement {
  const list = useEntryList(source);
  return (
    <View style={[styles.list, styles.rootList]}>
      <SubFolderList list={list} onOpen={onOpen} />
    </View>
  );
}
