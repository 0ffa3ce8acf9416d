import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../functions/domain/limits';
import {
  appendParagraph,
  isSectionTooLong,
  NOTE_SECTIONS,
} from '../../../functions/domain/notes/sections';
import { useLoadPreviousPlan, useLoadProgressSummary } from '../../api/services/Note.Service';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { showToast } from '../../store/noticeStore';
import { describeError } from '../../utils/describeError';
import { formatProgressSummary } from '../../utils/formatNote';
import { Button, SkeletonRows, Stack, TextField } from '../ui';
import ConflictNotice from './ConflictNotice';

/** The four SOAP fields, shared by the call's drawer and the note screen. */
const DraftSections = ({ note, autosave }) => {
  const { t } = useTranslation();
  const timeFormat = useTimeFormat();
  const summaryRequest = useLoadProgressSummary();
  const planRequest = useLoadPreviousPlan();
  if (autosave.status === 'restoring') return <SkeletonRows />;

  const sections = { ...note.sections, ...autosave.unsavedSections };
  const insertions = {
    objective: {
      icon: 'chart-line',
      request: summaryRequest,
      getText: summary => formatProgressSummary(summary, timeFormat),
    },
    plan: { icon: 'history', request: planRequest, getText: result => result.plan },
  };

  const editSection = (section, text) =>
    autosave.editSection(section, text, note.sections[section]);

  const appendConflict = section => {
    editSection(section, appendParagraph(sections[section], autosave.conflictingSections[section]));
    autosave.discardConflicts([section]);
  };

  const insertText = section => {
    const { request, getText } = insertions[section];
    const onSuccess = result => {
      const text = getText(result);
      if (text) editSection(section, appendParagraph(sections[section], text));
      else showToast(t('note.noPreviousPlan'));
    };
    request.mutate(
      { appointmentId: note.appointmentId },
      { onSuccess, onError: error => showToast(describeError(error)) },
    );
  };

  return NOTE_SECTIONS.map(section => {
    const insertion = insertions[section];
    return (
      <Stack key={section} gap="sm">
        <TextField
          multiline
          label={t(`note.sections.${section}`)}
          placeholder={t(`note.placeholders.${section}`)}
          value={sections[section]}
          // An insertion appends to the text as it was at the tap.
          readOnly={insertion?.request.isPending}
          errorText={
            isSectionTooLong(sections[section]) &&
            t('errors.tooLong', { max: LIMITS.noteSectionLength })
          }
          onChangeText={text => editSection(section, text)}
        />
        {section in autosave.conflictingSections && (
          <ConflictNotice
            message={t('note.conflict.message')}
            text={autosave.conflictingSections[section]}
            onAppend={() => appendConflict(section)}
            onDiscard={() => autosave.discardConflicts([section])}
          />
        )}
        {insertion && (
          <Button
            variant="tinted"
            icon={insertion.icon}
            label={t(`note.insert.${section}`)}
            isLoading={insertion.request.isPending}
            onPress={() => insertText(section)}
          />
        )}
      </Stack>
    );
  });
};

export default DraftSections;
