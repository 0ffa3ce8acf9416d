import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACING } from '../../theme';
import { Row, StatusPill, Text } from '../ui';

const NamePlate = ({ participant: { name, isMuted, isCameraOn, isPaused }, isNameHidden }) => {
  const { t } = useTranslation();
  return (
    <Row gap="xs" canWrap aria-live="polite" style={styles.plate}>
      {!isNameHidden && (
        <Text variant="smallStrong" color={COLORS.onAction} numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      )}
      {isPaused && <StatusPill tone="attention" icon="pause" label={t('call.peer.paused')} />}
      {isMuted && <StatusPill tone="danger" icon="microphone-off" label={t('call.peer.muted')} />}
      {!isCameraOn && (
        <StatusPill tone="neutral" icon="video-off-outline" label={t('call.peer.cameraOff')} />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  plate: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, bottom: SPACING.sm },
  name: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    overflow: 'hidden',
    backgroundColor: COLORS.callPage,
  },
});

export default NamePlate;
