import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, TextInput } from 'react-native';
import { getMessageTextError } from '../../../functions/domain/messages/schema';
import { useImagePicker } from '../../hooks/useImagePicker';
import { useIsOnline } from '../../store/connectivityStore';
import {
  clearMessageDraft,
  updateMessageDraft,
  useMessageDraft,
} from '../../store/unsentMessageStore';
import { COLORS, FONTS, RADII, SIZES, SPACING, TYPOGRAPHY } from '../../theme';
import { describeError } from '../../utils/describeError';
import { ErrorNotice, IconButton, Notice, Row, Text } from '../ui';
import PhotoSourceSheet from './PhotoSourceSheet';

const PREVIEW_SIZE = 72;
const MAX_INPUT_HEIGHT = 132;

/** Calls `onSend({ text, attachment })`. When sending is not possible, it explains why instead. */
const Composer = ({ threadId, readOnlyReason, onSend }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { text, attachment } = useMessageDraft(threadId);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const picker = useImagePicker(image => updateMessageDraft(threadId, { attachment: image }));

  if (readOnlyReason) {
    return (
      <Notice
        tone="neutral"
        icon="lock-outline"
        message={describeError({ reason: readOnlyReason })}
      />
    );
  }
  if (!isOnline) return <Notice tone="neutral" icon="wifi-off" message={t('messages.offline')} />;

  const textError = getMessageTextError(text);
  const hasContent = text.trim() !== '' || attachment !== null;

  const pickPhoto = source => {
    setIsChoosingSource(false);
    picker.pickImage(source);
  };

  const sendDraft = () => {
    clearMessageDraft(threadId);
    picker.clearError();
    onSend({ text: text.trim(), attachment });
  };

  return (
    <>
      <ErrorNotice error={textError ?? picker.error} />
      {attachment && (
        <Row>
          <Image aria-hidden source={{ uri: attachment.uri }} style={styles.preview} />
          <Text variant="bodyStrong" style={styles.previewLabel}>
            {t('messages.photoReady')}
          </Text>
          <IconButton
            icon="close"
            label={t('image.remove')}
            isRound
            onPress={() => updateMessageDraft(threadId, { attachment: null })}
          />
        </Row>
      )}
      <Row gap="sm" align="flex-end">
        <IconButton
          icon="plus"
          variant="tinted"
          label={t('messages.addPhoto')}
          isRound
          onPress={() => setIsChoosingSource(true)}
        />
        <TextInput
          aria-label={t('messages.input')}
          placeholder={t('messages.input')}
          placeholderTextColor={COLORS.textSecondary}
          value={text}
          onChangeText={value => updateMessageDraft(threadId, { text: value })}
          multiline
          style={styles.input}
        />
        <IconButton
          icon="send"
          variant="filled"
          label={t('common.send')}
          isRound
          isDisabled={!hasContent || textError !== null}
          onPress={sendDraft}
        />
      </Row>
      {isChoosingSource && (
        <PhotoSourceSheet onSelect={pickPhoto} onClose={() => setIsChoosingSource(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  preview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderRadius: RADII.control,
    backgroundColor: COLORS.track,
  },
  previewLabel: { flex: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: SIZES.touchTarget / 2,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.sunken,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    lineHeight: 22,
    color: COLORS.text,
  },
});

export default Composer;
