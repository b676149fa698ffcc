import {useEffect} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import ToastHost from '../components/ToastHost';
import {UnderLockContext} from '../hooks/useAnnouncement';
import {selectIsInUse, selectIsLocked} from '../redux/lockSlice';
import LockScreen from '../screens/auth/LockScreen';

/** Covers `children` with the lock. They stay mounted, so scroll position and typed text survive it. */
const LockGate = ({children}) => {
  const isLocked = useSelector(selectIsLocked);
  // The first frames after a return are drawn before JavaScript has decided whether to lock.
  const isCovered = !useSelector(selectIsInUse);

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isCovered && styles.covered]}>
        <UnderLockContext value={isCovered}>
          {children}
          <ToastHost />
        </UnderLockContext>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </>
  );
};

export default LockGate;

const styles = StyleSheet.create({
  content: {flex: 1},
  covered: {opacity: 0, pointerEvents: 'none'},
});
