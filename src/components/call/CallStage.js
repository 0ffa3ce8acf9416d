import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { COLORS, RADII, SPACING } from '../../theme';
import { Touchable } from '../ui';
import CallMessage from './CallMessage';
import NamePlate from './NamePlate';
import ParticipantView from './ParticipantView';

/** The other party, or why they are not there. `isCompact` drops the self view, name and hint. */
const CallStage = ({ call, peerName, isCompact }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [isSwapRequested, setIsSwapRequested] = useState(false);

  const isConnected = call.phase === 'connected';
  const isHoldingPatient = user.role === 'therapist' && call.presence?.isPatientHeld;
  const isSwapped = isSwapRequested && isConnected && !isCompact;
  const peer = { name: peerName, stream: call.remoteStream, ...call.remoteStatus };
  const self = {
    name: user.name,
    stream: call.localStream,
    isMirrored: call.facingMode === 'user',
    ...call.localStatus,
  };
  const [mainParticipant, insetParticipant] = isSwapped ? [self, peer] : [peer, self];

  return (
    <View style={styles.stage}>
      {isConnected && <ParticipantView participant={mainParticipant} />}
      {!isCompact && (
        <Touchable
          aria-label={t('call.swapViews')}
          isDisabled={!isConnected}
          onPress={() => setIsSwapRequested(!isSwapped)}
          style={styles.inset}
        >
          <ParticipantView participant={insetParticipant} isOverlay />
        </Touchable>
      )}
      {isConnected ? (
        <NamePlate participant={mainParticipant} isNameHidden={isCompact} />
      ) : (
        <CallMessage
          title={t(`call.stage.${isHoldingPatient ? 'holding' : call.phase}`, { name: peerName })}
          message={!isCompact && t(`call.hint.${call.phase}`)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    minHeight: 96,
    borderRadius: RADII.hero,
    overflow: 'hidden',
    backgroundColor: COLORS.callTile,
  },
  inset: {
    alignSelf: 'flex-end',
    height: '30%',
    minHeight: 70,
    maxHeight: 140,
    aspectRatio: 104 / 140,
    marginTop: SPACING.md,
    marginRight: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.onActionFaint,
    overflow: 'hidden',
    backgroundColor: COLORS.callPage,
  },
});

export default CallStage;
