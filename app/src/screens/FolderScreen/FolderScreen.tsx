import type { PathSegment } from '@hayloft/contract/entries';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AddButton } from '@/components/AddButton';
import { AppText } from '@/components/AppText';
import { FolderBrowser } from '@/components/FolderBrowser';
import { FolderPath } from '@/components/FolderPath';
import { StackHeader } from '@/components/Header';
import { SearchButton } from '@/components/SearchButton';
import { ROLE_LABELS } from '@/constants/roleLabels';
import { MAX_FIXED_TEXT_SCALE } from '@/constants/themes';
import { useFolderList } from '@/hooks/entries/useFolderList';
import { useDependencies } from '@/hooks/useDependencies';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import { setLastSubTab } from '@/stores/uiStateStore';
import { styles } from './styles';

export function FolderScreen({ route, navigation }: ScreenProps<'Folder'>): ReactElement {
  const { folderId } = route.params;
  const { uiStateStore } = useDependencies();
  const { account } = useSession();
  const list = useFolderList(folderId);
  const name = list.folder?.name ?? route.params.name;

  /** Returns to the ancestor's screen if the stack has one, which keeps its scroll position. */
  function openAncestor(ancestor: PathSegment): void {
    const { routes } = navigation.getState();
    const routeIndex = routes.findIndex(
      ({ params }) => params && 'folderId' in params && params.folderId === ancestor.id,
    );
    if (routeIndex >= 0) {
      navigation.pop(routes.length - 1 - routeIndex);
    } else if (ancestor.id === account.rootFolderId) {
      setLastSubTab(uiStateStore, 'Files', 'myFiles');
      navigation.popToTop();
      navigation.getParent()?.navigate('Files', { screen: 'Home', pop: true });
    } else {
      navigation.push('Folder', { folderId: ancestor.id, name: ancestor.name });
    }
  }

  return (
    <FolderBrowser
      folderId={folderId}
      list={list}
      header={
        <StackHeader>
          <SearchButton />
          <AddButton folder={list.folder} />
        </StackHeader>
      }
    >
      <View style={styles.heading}>
        <AppText
          role="heading"
          variant="display"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          style={styles.title}
        >
          {name}
        </AppText>
        {list.ancestors.length > 0 && (
          <FolderPath ancestors={list.ancestors} name={name} onSelectAncestor={openAncestor} />
        )}
        {list.folder && list.ancestors.length === 0 && (
          <AppText
            variant="bodySmall"
            color="onSurfaceVariant"
            style={styles.role}
          >{`Your role: ${ROLE_LABELS[list.folder.permission]}`}</AppText>
        )}
      </View>
    </FolderBrowser>
  );
}
