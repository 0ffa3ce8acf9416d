import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../theme';
import Button from './Button';
import ErrorNotice from './ErrorNotice';
import Overlay from './Overlay';
import Stack from './Stack';
import Text from './Text';

const ConfirmDialog = ({
  isVisible = true,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  onCancel,
  children,
}) => {
  const { t } = useTranslation();
  if (!isVisible) return null;

  return (
    <Overlay
      role="alertdialog"
      label={title}
      position="center"
      onClose={onCancel}
      style={styles.dialog}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {Boolean(message) && <Text isMuted>{message}</Text>}
        {children}
        <ErrorNotice error={error} />
        <Stack gap="sm" style={styles.actions}>
          <Button
            variant={isDestructive ? 'danger' : 'filled'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={() => onConfirm()}
          />
          <Button
            variant="tinted"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onCancel()}
          />
        </Stack>
      </ScrollView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 400, marginBottom: SPACING.max, borderRadius: RADII.hero },
  content: { gap: SPACING.md, padding: SPACING.xxl },
  actions: { marginTop: SPACING.sm },
});

export default ConfirmDialog;
