import type { FileEntry } from '@hayloft/contract/entries';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLink } from '@/hooks/shares/useLink';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDependencies } from '@/hooks/useDependencies';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToast } from '@/hooks/useToast';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { ErrorText } from '../ErrorText';
import { IconButton } from '../IconButton';
import { RetryBanner } from '../RetryBanner';
import { SectionCard } from '../SectionCard';
import { SwitchRow } from '../SwitchRow';
import { LinkSettingRows } from './LinkSettingRows';
import { styles } from './styles';

export function LinkCard({ entry }: { entry: FileEntry }): ReactElement {
  const { clipboard, shareDialog } = useDependencies().platform;
  const { showToast, showError } = useToast();
  const isOnline = useIsOnline();
  const { data: status, error, reloadData, setLink } = useLink(entry.id);
  const link = status?.link;
  const toggle = useAsyncAction((isEnabled: boolean) => setLink(isEnabled ? {} : null));

  function describeLink(): string {
    if (!status) return error ? "Couldn't check whether the link is on" : 'Checking…';
    if (!link) return 'Turn on to share with anyone';
    return `Anyone with the link ${link.hasPassword ? 'and password ' : ''}can view`;
  }

  return (
    <SectionCard>
      <SwitchRow
        icon="link-outline"
        label="Link"
        description={describeLink()}
        value={toggle.isPending ? !link : Boolean(link)}
        isDisabled={!status || !isOnline}
        onChange={toggle.runAction}
      />
      {status?.inheritedFrom && (
        <Banner
          icon="folder-open-outline"
          message={`The link to “${status.inheritedFrom}” already includes this.`}
        />
      )}
      <RetryBanner error={error} onRetry={reloadData} />
      <ErrorText message={toggle.errorMessage} />
      {link && (
        <>
          <LinkSettingRows link={link} onSave={setLink} />
          <View style={styles.linkRow}>
            <AppText
              variant="bodySmall"
              color="onSurfaceVariant"
              numberOfLines={1}
              style={styles.linkUrl}
            >
              {link.url}
            </AppText>
            <IconButton
              icon="copy-outline"
              label="Copy link"
              iconSize={20}
              hasBackground
              onPress={() =>
                clipboard.copyText(link.url).then(() => showToast('Link copied'), showError)
              }
            />
            <IconButton
              icon="share-outline"
              label="Send link"
              iconSize={20}
              hasBackground
              onPress={() => shareDialog.shareUrl(link.url).catch(showError)}
            />
          </View>
        </>
      )}
    </SectionCard>
  );
}
