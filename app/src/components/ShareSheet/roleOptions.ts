import type { ShareRole } from '@hayloft/contract/shares';
import type { IconName } from '@/constants/icons';
import { ROLE_LABELS } from '@/constants/roleLabels';

export const ROLE_OPTIONS: { value: ShareRole; label: string; icon: IconName }[] = [
  { value: 'viewer', label: ROLE_LABELS.viewer, icon: 'eye-outline' },
  { value: 'commenter', label: ROLE_LABELS.commenter, icon: 'chatbubble-outline' },
  { value: 'editor', label: ROLE_LABELS.editor, icon: 'create-outline' },
];
