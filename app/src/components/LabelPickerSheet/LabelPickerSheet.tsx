import type { FileEntry } from '@hayloft/contract/entries';
import type { Label } from '@hayloft/contract/labels';
import { useState, type ReactElement } from 'react';
import { getSheetSubtitle } from '@/hooks/entryActions/EntryAction';
import { useLabelRevalidation, useLabels } from '@/hooks/labels/useLabels';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { useOverlaySubmit } from '@/hooks/useOverlaySubmit';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { LabelEditorSheet } from '../LabelEditorSheet';
import { EmptyLabelList } from '../LabelList';
import { OptionRow } from '../OptionRow';
import { SectionCard } from '../SectionCard';
import { Sheet } from '../Sheet';
import { LabelCheckbox } from './LabelCheckbox';

interface LabelPickerSheetProps {
  entries: FileEntry[];
  onSaved?(): void;
}

export function LabelPickerSheet({ entries, onSaved }: LabelPickerSheetProps): ReactElement {
  const { labelCommands } = useSession();
  const { showToast } = useToast();
  const openOverlay = useOpenOverlay();
  const labels = useLabels();
  useLabelRevalidation();
  /** The new state by label id. Other labels stay on the entries that have them. */
  const [changes, setChanges] = useState<Record<string, boolean>>({});
  const hasChanges = Object.keys(changes).length > 0;

  const submission = useOverlaySubmit(async () => {
    for (const label of labels) {
      const isLabelled = changes[label.id];
      if (isLabelled !== undefined) await labelCommands.setLabel(label, entries, isLabelled);
    }
    showToast('Labels saved');
    onSaved?.();
  });

  function getCheckedState({ id }: Label): boolean | 'mixed' {
    const labelledCount = entries.filter((entry) => entry.labelIds.includes(id)).length;
    const isMixed = labelledCount > 0 && labelledCount < entries.length;
    return changes[id] ?? (isMixed ? 'mixed' : labelledCount > 0);
  }

  function changeLabel({ id }: Label, isLabelled: boolean): void {
    setChanges((previousChanges) => ({ ...previousChanges, [id]: isLabelled }));
  }

  function openEditor(): void {
    openOverlay(<LabelEditorSheet onCreated={(label) => changeLabel(label, true)} />);
  }

  return (
    <Sheet title="Labels" subtitle={getSheetSubtitle(entries)} hasUnsavedInput={hasChanges}>
      {labels.length === 0 ? (
        <EmptyLabelList onCreate={openEditor} />
      ) : (
        <>
          <SectionCard>
            {labels.map((label) => (
              <LabelCheckbox
                key={label.id}
                label={label}
                checkedState={getCheckedState(label)}
                onChange={(isLabelled) => changeLabel(label, isLabelled)}
              />
            ))}
            <OptionRow icon="add" label="New label" onPress={openEditor} />
          </SectionCard>
          <ErrorText message={submission.errorMessage} />
          <Button
            label="Save"
            isDisabled={!hasChanges}
            isBusy={submission.isPending}
            onPress={submission.runAction}
          />
        </>
      )}
    </Sheet>
  );
}
