import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Pressable, ScrollView, View} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {useBottomInset} from '../hooks/useBottomInset';
import {useIsScreenCovered} from '../hooks/useIsScreenCovered';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {SheetDismissContext} from '../hooks/useSheetDismiss';
import {selectIsAppActive, selectIsLocked} from '../redux/lockSlice';
import {ANIMATION_DURATION_MS, RADIUS, SPACING} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';

// onModalHide comes before iOS has dismissed the native modal, and until then it presents no other.
const NATIVE_DISMISSAL_DELAY_MS = 100;

/**
 * A sheet that is open while it is mounted; `onClose` asks the owner to unmount it.
 * A native modal stays above the lock and above a screen that a link opens, so it
 * renders nothing then: keep form state in the owner. `isBusy` prevents dismissal.
 */
const BottomSheet = ({
  header,
  footer,
  isBusy,
  isAboveLock,
  onCloseStart,
  onClose,
  children,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isLocked = useSelector(selectIsLocked);
  const isAppActive = useSelector(selectIsAppActive);
  const isHidden = useIsScreenCovered() || (isLocked && !isAboveLock);
  const isMotionReduced = useReducedMotion();
  const [isVisible, setIsVisible] = useState(true);
  const afterCloseRef = useRef(null);

  // The lock can interrupt the closing animation, and onModalHide then never comes.
  useEffect(() => {
    if (isHidden && !isVisible) {
      onClose();
    }
  }, [isHidden, isVisible, onClose]);

  const dismissSheet = afterClose => {
    if (!isBusy && isVisible) {
      afterCloseRef.current = afterClose;
      onCloseStart?.();
      setIsVisible(false);
    }
  };

  const finishClosing = () => {
    onClose();
    if (afterCloseRef.current) {
      setTimeout(afterCloseRef.current, NATIVE_DISMISSAL_DELAY_MS);
    }
  };

  if (isHidden) {
    return null;
  }
  return (
    <Modal
      isVisible={isVisible}
      onModalHide={finishClosing}
      onBackButtonPress={() => dismissSheet()}
      customBackdrop={
        <Pressable
          aria-hidden
          role="button"
          aria-label={t('common.close')}
          onPress={() => dismissSheet()}
          style={styles.backdrop}
        />
      }
      backdropOpacity={0.55}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={ANIMATION_DURATION_MS}
      animationOutTiming={ANIMATION_DURATION_MS}
      backdropTransitionInTiming={ANIMATION_DURATION_MS}
      backdropTransitionOutTiming={ANIMATION_DURATION_MS}
      useNativeDriver
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, {paddingTop: top + SPACING.sm}]}>
        <SheetDismissContext value={dismissSheet}>
          <View
            onAccessibilityEscape={() => dismissSheet()}
            style={[
              styles.sheet,
              !isAppActive && styles.concealed,
              !isVisible && styles.closing,
              {paddingBottom: Math.max(bottomInset + SPACING.xs, SPACING.lg)},
            ]}>
            <View style={styles.handle} />
            {header}
            {children ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                style={styles.scroller}
                contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            ) : null}
            {footer}
          </View>
        </SheetDismissContext>
      </KeyboardAvoidingView>
    </Modal>
  );
};

export default BottomSheet;

const useStyles = createThemedStyles(colors => ({
  modal: {margin: 0},
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    flexShrink: 1,
    gap: SPACING.md + 2,
    paddingHorizontal: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  concealed: {opacity: 0},
  closing: {pointerEvents: 'none'},
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  scroller: {flexGrow: 0},
  content: {gap: SPACING.md},
}));
