import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FIXED_TEXT_SCALE, SPACING } from '@/constants/themes';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useCloseOverlay, useOpenOverlay } from '@/hooks/useOverlays';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { IsInsideSheetContext } from '@/providers/contexts';
import { AppText } from '../AppText';
import { ConfirmDialog } from '../ConfirmDialog';
import { IconButton } from '../IconButton';
import { createStyles } from './styles';

const TALL_SNAP_POINTS = ['88%'];

interface SheetProps {
  title: string;
  subtitle?: string;
  /** A tall sheet has a fixed height, for `children` that hold their own scrolling list. */
  isTall?: boolean;
  /** While true, Close and Back ask for confirmation, and a swipe or a backdrop tap does nothing. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

/** Open it with `useOpenOverlay`. */
export function Sheet({
  title,
  subtitle,
  isTall = false,
  hasUnsavedInput = false,
  children,
}: SheetProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const closeOverlay = useCloseOverlay();
  const openOverlay = useOpenOverlay();
  useAndroidBack(requestClose);
  useEffect(() => Keyboard.dismiss(), []);

  function requestClose(): void {
    if (!hasUnsavedInput) {
      closeOverlay();
      return;
    }
    Keyboard.dismiss();
    openOverlay(
      <ConfirmDialog
        isDestructive
        title="Discard your changes?"
        message="They haven't been saved."
        confirmLabel="Discard"
        onConfirm={async () => closeOverlay()}
      />,
    );
  }

  const contentStyle = [styles.content, { paddingBottom: insets.bottom + SPACING.md }];
  const content = (
    <IsInsideSheetContext value>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="bodySmall"
              color="onSurfaceVariant"
              numberOfLines={1}
              ellipsizeMode="middle"
              maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        <IconButton icon="close" label="Close" iconSize={20} hasBackground onPress={requestClose} />
      </View>
      {children}
    </IsInsideSheetContext>
  );

  return (
    <BottomSheet
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      topInset={insets.top + SPACING.sm}
      enablePanDownToClose={!hasUnsavedInput}
      keyboardBlurBehavior="restore"
      backdropComponent={hasUnsavedInput ? StaticBackdrop : ClosingBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onClose={closeOverlay}
    >
      {isTall ? (
        <View style={[contentStyle, styles.tallContent]}>{content}</View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={contentStyle}>{content}</View>
        </BottomSheetScrollView>
      )}
    </BottomSheet>
  );
}

function ClosingBackdrop(props: ComponentProps<typeof BottomSheetBackdrop>): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function StaticBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <ClosingBackdrop {...props} pressBehavior="none" />;
}
