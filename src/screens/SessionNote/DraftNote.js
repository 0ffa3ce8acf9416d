import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  hasContent,
  isSectionTooLong,
  NOTE_SECTIONS,
} from '../../../functions/domain/notes/sections';
import { useDeleteDraft, useNote, useSignNote } from '../../api/services/Note.Service';
import EndVisitButton from '../../components/call/EndVisitButton';
import DraftSections from '../../components/note/DraftSections';
import DraftStatus from '../../components/note/DraftStatus';
import NoteHeader from '../../components/note/NoteHeader';
import { Button, ConfirmDialog, Notice, Screen } from '../../components/ui';
import { useNoteAutosave } from '../../hooks/useNoteAutosave';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { showToast } from '../../store/noticeStore';

const DraftNote = ({ note: loadedNote, title, subtitle }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // An upload re-renders this component before its parent, when `loadedNote` has the old text.
  const note = useNote(loadedNote.appointmentId).data ?? loadedNote;
  const { appointmentId, header } = note;
  const autosave = useNoteAutosave(appointmentId);
  const signature = useSignNote(autosave);
  const deletion = useDeleteDraft(autosave);
  const [dialog, setDialog] = useState(null);
  const allowLeaving = useUnsavedGuard(autosave.status === 'failed');

  const sections = { ...note.sections, ...autosave.unsavedSections };
  const isInProgress = header.visitStatus === 'in_progress';
  const canSign =
    !isInProgress && hasContent(sections) && !Object.values(sections).some(isSectionTooLong);

  const closeDialog = () => setDialog(null);

  const leaveAfterDeletion = () => {
    autosave.discardConflicts(NOTE_SECTIONS);
    closeDialog();
    showToast(t('note.delete.done'));
    allowLeaving();
    navigation.goBack();
  };

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={
        <>
          <DraftStatus status={autosave.status} />
          <Button
            icon="draw-pen"
            label={t('note.sign.button')}
            isDisabled={!canSign}
            onPress={() => setDialog('sign')}
          />
        </>
      }
    >
      {isInProgress && (
        <Notice message={t('errors.noteVisitOpen')}>
          <EndVisitButton appointmentId={appointmentId} isPatientAbsent={!header.location} />
        </Notice>
      )}
      <NoteHeader header={header} isInitiallyExpanded={false} />
      <DraftSections note={note} autosave={autosave} />
      {note.hasDraft && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('note.delete.button')}
          onPress={() => setDialog('delete')}
        />
      )}
      <ConfirmDialog
        isVisible={dialog === 'sign' || signature.isPending}
        title={t('note.sign.title')}
        message={t('note.sign.message')}
        confirmLabel={t('note.sign.confirm')}
        isLoading={signature.isPending}
        error={signature.error}
        onConfirm={() => signature.mutate({ appointmentId, sections })}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        isVisible={dialog === 'delete' || deletion.isPending}
        isDestructive
        title={t('note.delete.title')}
        message={t('note.delete.message')}
        confirmLabel={t('note.delete.button')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate({ appointmentId }, { onSuccess: leaveAfterDeletion })}
        onCancel={closeDialog}
      />
    </Screen>
  );
};

export default DraftNote;
