import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimestamp } from '../../../functions/domain/format/dates';
import { formatSigner } from '../../../functions/domain/format/note';
import { NOTE_SECTIONS } from '../../../functions/domain/notes/sections';
import AddendumSheet from '../../components/note/AddendumSheet';
import NoteHeader from '../../components/note/NoteHeader';
import UnsignedTextNotice from '../../components/note/UnsignedTextNotice';
import ShareNoteButton from '../../components/record/ShareNoteButton';
import { Button, Card, Notice, Screen, Stack, Text } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { COLORS } from '../../theme';

const SignedNote = ({ note, title, subtitle }) => {
  const { t } = useTranslation();
  const timeFormat = useTimeFormat();
  const isTherapist = useCurrentUser().role === 'therapist';
  const [isAddingAddendum, setIsAddingAddendum] = useState(false);
  const { appointmentId, header, sections, addenda } = note;

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={
        isTherapist && (
          <Button
            variant="outlined"
            icon="plus"
            label={t('note.addendum.add')}
            onPress={() => setIsAddingAddendum(true)}
          />
        )
      }
    >
      <Notice
        tone="success"
        icon="lock-outline"
        title={t('note.locked')}
        message={`${formatSigner(header.signer, timeFormat)}\n${formatTimestamp(note.signedAt, timeFormat)}`}
      />
      {isTherapist && <UnsignedTextNotice appointmentId={appointmentId} />}
      <Card gap="lg">
        {NOTE_SECTIONS.map(section => (
          <Stack key={section} gap="xs">
            <Text role="heading" aria-level={2} variant="bodyStrong" color={COLORS.action}>
              {t(isTherapist ? `note.sections.${section}` : `note.plainSections.${section}`)}
            </Text>
            <Text selectable isMuted={!sections[section]}>
              {sections[section] || t('note.header.noneRecorded')}
            </Text>
          </Stack>
        ))}
      </Card>
      {addenda.map(addendum => (
        <Card key={addendum.id} gap="xs">
          <Text role="heading" aria-level={2} variant="bodyStrong" color={COLORS.action}>
            {t('note.addendum.title', { number: addendum.index + 1 })}
          </Text>
          <Text selectable>{addendum.text}</Text>
          <Text variant="small" isMuted>
            {addendum.authorName} · {formatTimestamp(addendum.createdAt, timeFormat)}
          </Text>
        </Card>
      ))}
      <ShareNoteButton appointmentId={appointmentId} />
      <NoteHeader header={header} isInitiallyExpanded />
      {isAddingAddendum && (
        <AddendumSheet appointmentId={appointmentId} onClose={() => setIsAddingAddendum(false)} />
      )}
    </Screen>
  );
};

export default SignedNote;
