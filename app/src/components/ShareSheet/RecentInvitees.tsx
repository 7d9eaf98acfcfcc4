import type { Person } from '@hayloft/contract/shares';
import type { ReactElement } from 'react';
import { View } from 'react-native';
// React Native's own ScrollView loses horizontal drags to the sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import { MAX_FIXED_TEXT_SCALE } from '@/constants/themes';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { CheckMark } from '../CheckMark';
import { Touchable } from '../Touchable';
import { Section } from './Section';
import { styles } from './styles';

interface RecentInviteesProps {
  people: Person[];
  selectedIds: string[];
  onToggle(person: Person): void;
}

export function RecentInvitees({
  people,
  selectedIds,
  onToggle,
}: RecentInviteesProps): ReactElement | null {
  if (people.length === 0) return null;
  return (
    <Section title="Recent invitees">
      <ScrollView
        testID="recent-invitees"
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        {people.map((person) => {
          const isSelected = selectedIds.includes(person.userId);
          return (
            <Touchable
              key={person.userId}
              role="checkbox"
              aria-label={person.displayName}
              aria-checked={isSelected}
              onPress={() => onToggle(person)}
              style={styles.recentInvitee}
            >
              <Avatar name={person.displayName} size={44} />
              <AppText
                variant="caption"
                color="onSurfaceVariant"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
              >
                {person.displayName.split(' ')[0]}
              </AppText>
              {isSelected && (
                <View style={styles.recentCheckMark}>
                  <CheckMark isChecked />
                </View>
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    </Section>
  );
}
