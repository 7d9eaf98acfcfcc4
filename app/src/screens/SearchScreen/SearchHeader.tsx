import { MAX_QUERY_LENGTH } from '@hayloft/contract/search';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { ActivityIndicator, Keyboard, TextInput, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppTheme, useThemedStyles } from '@/hooks/useThemedStyles';
import { createStyles } from './styles';

interface SearchHeaderProps {
  text: string;
  isSearching: boolean;
  onChange(text: string): void;
}

/** The field expands from the size of the search button to the width of the header. */
export function SearchHeader({ text, isSearching, onChange }: SearchHeaderProps): ReactElement {
  const { colors, scheme } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const { goBack } = useAppNavigation();
  const expansion = useSharedValue(0);
  const expansionStyle = useAnimatedStyle(() => ({ flexGrow: expansion.get() }));
  useEffect(() => expansion.set(withTiming(1)), [expansion]);
  // The keyboard would otherwise stay open above the result that the user opens.
  useFocusEffect(useCallback(() => () => Keyboard.dismiss(), []));

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={goBack} />
      <Animated.View style={[styles.field, expansionStyle]}>
        <View style={styles.fieldIcon}>
          {isSearching ? (
            <ActivityIndicator aria-label="Searching" color={colors.accentText} />
          ) : (
            <Icon name="search-outline" size={20} color="onSurfaceVariant" />
          )}
        </View>
        <TextInput
          role="searchbox"
          aria-label="Search files"
          placeholder="Search files"
          placeholderTextColor={colors.onSurfaceVariant}
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          keyboardAppearance={scheme}
          onChangeText={onChange}
          style={styles.input}
        />
        {text !== '' && (
          <IconButton
            icon="close-circle"
            iconSize={18}
            color="onSurfaceVariant"
            label="Clear search"
            onPress={() => onChange('')}
          />
        )}
      </Animated.View>
    </View>
  );
}
