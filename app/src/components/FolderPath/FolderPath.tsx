import type { PathSegment } from '@hayloft/contract/entries';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_FIXED_TEXT_SCALE } from '@/constants/themes';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { styles } from './styles';

const VISIBLE_ANCESTOR_COUNT = 2;

interface FolderPathProps {
  ancestors: PathSegment[];
  name: string;
  onSelectAncestor(ancestor: PathSegment): void;
}

export function FolderPath({ ancestors, name, onSelectAncestor }: FolderPathProps): ReactElement {
  return (
    <View style={styles.path}>
      {ancestors.slice(-VISIBLE_ANCESTOR_COUNT).map((ancestor) => (
        <Fragment key={ancestor.id}>
          <Touchable
            role="link"
            aria-label={ancestor.name}
            onPress={() => onSelectAncestor(ancestor)}
            style={styles.ancestor}
          >
            <AppText
              variant="label"
              color="accentText"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
            >
              {ancestor.name}
            </AppText>
          </Touchable>
          <Icon name="chevron-forward" size={12} color="onSurfaceVariant" />
        </Fragment>
      ))}
      <AppText
        variant="bodySmall"
        color="onSurfaceVariant"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        style={styles.name}
      >
        {name}
      </AppText>
    </View>
  );
}
