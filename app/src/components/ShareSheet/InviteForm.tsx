import type { FileEntry } from '@hayloft/contract/entries';
import type { Person, ShareRole } from '@hayloft/contract/shares';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useRecentInvitees } from '@/hooks/shares/usePeople';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { ChoiceChips } from '../ChoiceChips';
import { ErrorText } from '../ErrorText';
import { TextField } from '../TextField';
import { PeopleResults } from './PeopleResults';
import { RecentInvitees } from './RecentInvitees';
import { ROLE_OPTIONS } from './roleOptions';
import { styles } from './styles';

interface InviteFormProps {
  entries: FileEntry[];
  invitees: Person[];
  onChangeInvitees(invitees: Person[]): void;
  onShared(): void;
}

export function InviteForm({
  entries,
  invitees,
  onChangeInvitees,
  onShared,
}: InviteFormProps): ReactElement {
  const { shareService } = useSession();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const recentInvitees = useRecentInvitees();
  const [query, setQuery] = useState('');
  const [role, setRole] = useState<ShareRole>('viewer');
  const hasQuery = query.trim() !== '';
  const inviteeIds = invitees.map(({ userId }) => userId);
  const recipients = invitees.length > 1 ? `${invitees.length} people` : invitees[0]?.displayName;

  const submission = useAsyncAction(async () => {
    const entryIds = entries.map(({ id }) => id);
    await shareService.shareEntries(entryIds, inviteeIds, role);
    showToast(`Shared with ${recipients}`);
    onChangeInvitees([]);
    recentInvitees.reloadData();
    onShared();
  });

  function toggleInvitee(person: Person): void {
    const otherInvitees = invitees.filter(({ userId }) => userId !== person.userId);
    onChangeInvitees(inviteeIds.includes(person.userId) ? otherInvitees : [...invitees, person]);
    setQuery('');
    Keyboard.dismiss();
  }

  return (
    <>
      {/* Hidden during a search, so that the matches fit above the keyboard. */}
      {!hasQuery && (
        <RecentInvitees
          people={recentInvitees.data ?? []}
          selectedIds={inviteeIds}
          onToggle={toggleInvitee}
        />
      )}
      <View style={styles.section}>
        <TextField
          label="Search people"
          placeholder="Name or username"
          value={query}
          maxLength={100}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={setQuery}
        />
        {hasQuery && (
          <PeopleResults query={query.trim()} selectedIds={inviteeIds} onToggle={toggleInvitee} />
        )}
        <View style={styles.chips}>
          {invitees.map((person) => (
            <Chip
              key={person.userId}
              role="button"
              label={person.displayName}
              isRemovable
              isSelected
              onPress={() => toggleInvitee(person)}
            />
          ))}
        </View>
      </View>
      <ChoiceChips title="Role" options={ROLE_OPTIONS} value={role} onChange={setRole} />
      <ErrorText message={submission.errorMessage} />
      <Button
        label={recipients ? `Share with ${recipients}` : 'Share'}
        isDisabled={!recipients || !isOnline}
        isBusy={submission.isPending}
        onPress={submission.runAction}
      />
    </>
  );
}
