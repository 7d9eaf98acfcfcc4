import type { Label } from '@hayloft/contract/labels';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { LabelEditorSheet } from '@/components/LabelEditorSheet';
import { MenuSheet } from '@/components/MenuSheet';
import type { EntryAction } from '../entryActions/EntryAction';
import { useOpenOverlay } from '../useOverlays';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

/** Returns a function that offers to edit or delete a label. */
export function useLabelMenu(): (label: Label) => void {
  const { labelCommands } = useSession();
  const { showToast } = useToast();
  const openOverlay = useOpenOverlay();

  async function deleteLabel(label: Label): Promise<void> {
    await labelCommands.deleteLabel(label);
    showToast(`Deleted label “${label.name}”`);
  }

  function confirmDeletion(label: Label): void {
    openOverlay(
      <ConfirmDialog
        isDestructive
        title={`Delete “${label.name}”?`}
        message="The label is removed from every file that carries it. The files themselves stay."
        confirmLabel="Delete"
        onConfirm={() => deleteLabel(label)}
      />,
    );
  }

  return (label) => {
    const actions: EntryAction[] = [
      {
        label: 'Rename or recolor',
        icon: 'color-palette-outline',
        onPress: () => openOverlay(<LabelEditorSheet label={label} />),
      },
      {
        label: 'Delete label',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => confirmDeletion(label),
      },
    ];
    openOverlay(<MenuSheet title={label.name} actions={actions} />);
  };
}
