import type { FileEntry, PathSegment } from '@hayloft/contract/entries';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { MAX_FIXED_TEXT_SCALE } from '@/constants/themes';
import { useSession } from '@/hooks/useSession';
import type { ListSource } from '@/services/entries/listSources';
import { SHARED_WITH_ME_SOURCE } from '@/services/shares/sharedSources';
import { TEAM_FOLDER_SOURCE } from '@/services/teamFolders/teamFolderSource';
import { Chip } from '../Chip';
import { FolderPath } from '../FolderPath';
import { Sheet } from '../Sheet';
import { PickerFolder } from './PickerFolder';
import { PickerRootList } from './PickerRootList';
import { styles } from './styles';

/** `source` lists a location's top folders. Without it, the location is the user's own root. */
const LOCATIONS: { label: string; source?: ListSource }[] = [
  { label: 'My Files' },
  { label: 'Team Folders', source: TEAM_FOLDER_SOURCE },
  { label: 'Shared', source: SHARED_WITH_ME_SOURCE },
];

export interface PickedFolder {
  folder: FileEntry;
  /** The ancestors of `folder`, followed by `folder`. */
  path: PathSegment[];
}

interface FolderPickerSheetProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** Also accepts a folder that the user cannot add to. */
  allowsReadOnly?: boolean;
  /** A rejection is shown in the sheet, which stays open. */
  onSubmit(pickedFolder: PickedFolder): Promise<unknown>;
}

export function FolderPickerSheet({
  title,
  subtitle,
  submitLabel,
  allowsReadOnly = false,
  onSubmit,
}: FolderPickerSheetProps): ReactElement {
  const ownRoot = { id: useSession().account.rootFolderId, name: 'My Files' };
  const [rootSource, setRootSource] = useState<ListSource>();
  const [path, setPath] = useState<PathSegment[]>([ownRoot]);
  const currentFolder = path.at(-1);

  function selectLocation(source: ListSource | undefined): void {
    setRootSource(source);
    setPath(source ? [] : [ownRoot]);
  }

  function openFolder({ id, name }: FileEntry): void {
    setPath([...path, { id, name }]);
  }

  return (
    <Sheet isTall title={title} subtitle={subtitle}>
      <View>
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Location"
          showsHorizontalScrollIndicator={false}
          style={styles.locationBar}
          contentContainerStyle={styles.locations}
        >
          {LOCATIONS.map(({ label, source }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={source === rootSource}
              isStretched
              maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
              onPress={() => selectLocation(source)}
            />
          ))}
        </ScrollView>
        {currentFolder && (
          <FolderPath
            ancestors={path.slice(0, -1)}
            name={currentFolder.name}
            onSelectAncestor={(ancestor) => setPath(path.slice(0, path.indexOf(ancestor) + 1))}
          />
        )}
      </View>
      {currentFolder ? (
        <PickerFolder
          key={currentFolder.id}
          folderId={currentFolder.id}
          submitLabel={submitLabel}
          allowsReadOnly={allowsReadOnly}
          onOpen={openFolder}
          onSubmit={(folder) => onSubmit({ folder, path })}
        />
      ) : (
        rootSource && <PickerRootList source={rootSource} onOpen={openFolder} />
      )}
    </Sheet>
  );
}
