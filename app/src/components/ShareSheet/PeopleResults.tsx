import type { Person } from '@hayloft/contract/shares';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePeopleSearch } from '@/hooks/shares/usePeople';
import { AppText } from '../AppText';
import { CheckMark } from '../CheckMark';
import { RetryBanner } from '../RetryBanner';
import { PersonRow } from './PersonRow';
import { styles } from './styles';

interface PeopleResultsProps {
  query: string;
  selectedIds: string[];
  onToggle(person: Person): void;
}

export function PeopleResults({ query, selectedIds, onToggle }: PeopleResultsProps): ReactElement {
  const { data: people, error, reloadData } = usePeopleSearch(query);
  if (error) return <RetryBanner error={error} onRetry={reloadData} />;
  if (!people?.length) {
    return (
      <View style={styles.personRow}>
        <AppText color="onSurfaceVariant">
          {people ? 'Nobody on your server has that name' : 'Searching…'}
        </AppText>
      </View>
    );
  }

  return (
    <>
      {people.map((person) => {
        const isSelected = selectedIds.includes(person.userId);
        return (
          <PersonRow
            key={person.userId}
            person={person}
            pressProps={{
              role: 'checkbox',
              'aria-label': `${person.displayName}, ${person.username}`,
              'aria-checked': isSelected,
              onPress: () => onToggle(person),
            }}
          >
            <CheckMark isChecked={isSelected} />
          </PersonRow>
        );
      })}
    </>
  );
}
