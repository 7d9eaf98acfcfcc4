import type { ShareRole } from '@hayloft/contract/shares';
import type { ReactElement } from 'react';
import { ROLE_LABELS } from '@/constants/roleLabels';
import { MAX_FIXED_TEXT_SCALE } from '@/constants/themes';
import type { EntryAction } from '@/hooks/entryActions/EntryAction';
import { useOpenOverlay } from '@/hooks/useOverlays';
import type { RequestState } from '@/hooks/useRequest';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import type { AccessSummary } from '@/services/shares/accessSummaries';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { MenuSheet } from '../MenuSheet';
import { RetryBanner } from '../RetryBanner';
import { PersonRow } from './PersonRow';
import { ROLE_OPTIONS } from './roleOptions';
import { Section } from './Section';

interface AccessListProps {
  access: RequestState<AccessSummary[]>;
  entryCount: number;
}

export function AccessList({ access, entryCount }: AccessListProps): ReactElement {
  const { shareService } = useSession();
  const { showError } = useToast();
  const openOverlay = useOpenOverlay();

  function openRoleMenu({ person, role, shares }: AccessSummary): void {
    const changeRole = (newRole: ShareRole | null): Promise<void> =>
      shareService.changeRole(shares, newRole).catch(showError).finally(access.reloadData);
    const roleActions = ROLE_OPTIONS.map(({ value, label, icon }): EntryAction => ({
      label,
      description: value === role ? 'Current role' : undefined,
      icon: value === role ? 'checkmark' : icon,
      requiresConnection: true,
      onPress: () => changeRole(value),
    }));
    const removeAction: EntryAction = {
      label: 'Remove access',
      icon: 'person-remove-outline',
      isDestructive: true,
      requiresConnection: true,
      onPress: () => changeRole(null),
    };
    openOverlay(<MenuSheet title={person.displayName} actions={[...roleActions, removeAction]} />);
  }

  function getDetail({ inheritedFrom, shares }: AccessSummary): string | undefined {
    if (inheritedFrom !== null) return `Through “${inheritedFrom}”`;
    return entryCount > 1 ? `${shares.length} of ${entryCount} items` : undefined;
  }

  function getEmptyText(): string {
    if (access.error) return "Couldn't check who has access.";
    return access.data ? 'Nobody has been invited yet.' : 'Loading…';
  }

  function renderRow(summary: AccessSummary): ReactElement {
    const roleLabel = summary.role ? ROLE_LABELS[summary.role] : 'Mixed';
    const isDirect = summary.inheritedFrom === null;
    const pressProps = {
      'aria-label': `${summary.person.displayName}, ${roleLabel}`,
      accessibilityHint: 'Changes or removes access',
      onPress: () => openRoleMenu(summary),
    };
    return (
      <PersonRow
        key={summary.key}
        person={summary.person}
        detail={getDetail(summary)}
        pressProps={isDirect ? pressProps : undefined}
      >
        <AppText
          variant="bodySmall"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        >
          {roleLabel}
        </AppText>
        {isDirect && <Icon name="chevron-down" size={16} color="onSurfaceVariant" />}
      </PersonRow>
    );
  }

  return (
    <Section title="People with access">
      {!access.data?.length && (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {getEmptyText()}
        </AppText>
      )}
      <RetryBanner error={access.error} onRetry={access.reloadData} />
      {access.data?.map(renderRow)}
    </Section>
  );
}
