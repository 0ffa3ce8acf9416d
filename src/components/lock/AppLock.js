import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnlockMethod } from '../../api/services/Lock.Service';
import { HiddenContentContext } from '../../context/HiddenContentContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useLockStore } from '../../store/lockStore';
import { watchLockTimeout } from '../../store/lockTimeout';
import { COLORS } from '../../theme';
import BrandMark from '../brand/BrandMark';
import PinSetupPanel from './PinSetupPanel';
import UnlockPanel from './UnlockPanel';

/** Hides `children` while locked. They stay mounted, so a call and typed text survive. */
const AppLock = ({ children }) => {
  const userId = useCurrentUser()?.id;
  const { isRestored, isLocked, isCovered } = useLockStore();
  const methodQuery = useUnlockMethod(userId, isLocked);
  useEffect(watchLockTimeout, []);

  if (!isRestored) return null;
  const needsPin = !isLocked && methodQuery.data === 'none';
  const isContentHidden = isLocked || needsPin;

  return (
    <View style={styles.container}>
      <View
        id="lockable-content"
        aria-hidden={isContentHidden}
        collapsable={false}
        style={[styles.container, isContentHidden && styles.hidden]}
      >
        <HiddenContentContext value={isContentHidden}>{children}</HiddenContentContext>
      </View>
      {isLocked && <UnlockPanel userId={userId} methodQuery={methodQuery} />}
      {needsPin && <PinSetupPanel userId={userId} />}
      {isCovered && Boolean(userId) && !isLocked && (
        <View testID="background-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
          <BrandMark size={96} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  // `display: 'none'` would destroy the native views on iOS, with their scroll offsets.
  hidden: { opacity: 0, pointerEvents: 'none' },
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: COLORS.page },
});

export default AppLock;
