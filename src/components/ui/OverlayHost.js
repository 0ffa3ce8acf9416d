import { StyleSheet, View } from 'react-native';
import { answerConfirmation, useNoticeStore } from '../../store/noticeStore';
import { useOverlayStore } from '../../store/overlayStore';
import ConfirmDialog from './ConfirmDialog';
import Toast from './Toast';

const RequestedConfirmation = () => {
  const confirmation = useNoticeStore(state => state.confirmation);
  return (
    <ConfirmDialog
      isVisible={confirmation !== null}
      onConfirm={() => answerConfirmation(true)}
      onCancel={() => answerConfirmation(false)}
      {...confirmation?.dialogProps}
    />
  );
};

const OverlayLayers = ({ children }) => {
  const layers = [['app', children], ...Object.entries(useOverlayStore())];
  return layers.map(([id, element], index) => (
    <View
      key={id}
      aria-hidden={index < layers.length - 1}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      {element}
    </View>
  ));
};

/** Mounted once. Draws sheets, dialogs and the toast; screen readers reach only the top layer. */
const OverlayHost = ({ children }) => (
  <View style={styles.container}>
    <OverlayLayers>{children}</OverlayLayers>
    <RequestedConfirmation />
    <Toast />
  </View>
);

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});

export default OverlayHost;
