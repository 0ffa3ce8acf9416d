import { StyleSheet, View } from 'react-native';
import { getDevice } from '../../config/runtime';
import { Avatar } from '../ui';

/** Fills its parent with the participant's video, or their initials while the camera is off. */
const ParticipantView = ({
  participant: { name, stream, isCameraOn, isMirrored = false },
  isOverlay = false,
}) => {
  const { VideoView } = getDevice().webrtc;
  return (
    <View style={[StyleSheet.absoluteFill, styles.centered]}>
      {stream && isCameraOn ? (
        <VideoView key={stream.id} stream={stream} isMirrored={isMirrored} isOverlay={isOverlay} />
      ) : (
        <Avatar name={name} size={isOverlay ? 44 : 96} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});

export default ParticipantView;
