import type { FileEntry } from '@hayloft/contract/entries';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SPACING } from '@/constants/themes';
import { useTranscriptActions } from '@/hooks/jobs/useTranscriptActions';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { createStyles } from './styles';

interface TranscriptProps {
  recording: FileEntry;
  text: string;
  header: ReactElement;
}

export function Transcript({ recording, text, header }: TranscriptProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const { copyTranscript, saveTranscript } = useTranscriptActions(recording, text);
  // Hours of speech are too much for one native text view.
  const paragraphs = useMemo(() => text.split('\n\n'), [text]);

  return (
    <>
      <FlashList
        data={paragraphs}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <AppText selectable style={styles.paragraph}>
            {item}
          </AppText>
        )}
      />
      <View style={[styles.buttons, { paddingBottom: Math.max(bottom, SPACING.md) }]}>
        <View style={styles.button}>
          <Button variant="secondary" icon="copy-outline" label="Copy" onPress={copyTranscript} />
        </View>
        <View style={styles.button}>
          <Button icon="download-outline" label="Save as .txt" onPress={saveTranscript} />
        </View>
      </View>
    </>
  );
}
