import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../theme/theme';
import { createStyles } from '../theme/theme.context';
import { AppText } from './app-text.component';
import { IconButton } from './icon-button.component';
import { Column, Row } from './stack.component';

/** True inside a sheet, where text inputs must report their focus to it. */
export const SheetContext = createContext(false);

const TALL_SNAP_POINTS = ['88%'];

export interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** Mounted only while the sheet is open, outside the screen's navigation context. */
  children: ReactNode;
  /** A fixed height, for content whose length changes while the user types. */
  isTall?: boolean;
  /** Only the close button and Android's back button close the sheet. For sheets with typed input. */
  isPersistent?: boolean;
}

export function Sheet({
  isOpen,
  onClose,
  title,
  children,
  isTall,
  isPersistent,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  const navigation = useContext(NavigationContext);
  const closeOnBlur = useEffectEvent(() => {
    if (isOpen && !isPersistent) {
      onClose();
    }
  });
  const closeOnBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    const modal = modalRef.current;
    Keyboard.dismiss();
    isPresented.current = true;
    modal?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      closeOnBackPress(),
    );
    return () => {
      subscription.remove();
      if (isPresented.current) {
        isPresented.current = false;
        Keyboard.dismiss();
        modal?.dismiss();
      }
    };
  }, [isOpen]);

  // A pressed notification opens another screen, which the sheet would cover.
  useEffect(
    () => navigation?.addListener('blur', () => closeOnBlur()),
    [navigation],
  );

  function handleDismiss(): void {
    // Still set when a swipe or the backdrop dismissed the sheet.
    if (isPresented.current) {
      isPresented.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + SPACING.sm}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      enablePanDownToClose={!isPersistent}
      keyboardBlurBehavior="restore"
      backdropComponent={isPersistent ? InertBackdrop : Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + SPACING.gutter },
          ]}
        >
          <Row>
            <AppText role="heading" variant="statistic" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              variant="filled"
              color="secondary"
              label={t('actions.close')}
              onPress={onClose}
            />
          </Row>
          <SheetContext value>{children}</SheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(
  props: BottomSheetBackdropProps & { pressBehavior?: 'none' },
): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} pressBehavior="none" />;
}

const useStyles = createStyles(({ colors }) => ({
  background: { borderRadius: RADIUS.sheet, backgroundColor: colors.surface },
  handle: { width: 40, backgroundColor: colors.border },
  content: { paddingHorizontal: SPACING.gutter },
  title: { flex: 1 },
}));
