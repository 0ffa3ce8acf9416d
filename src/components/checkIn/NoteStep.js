import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { FormTextField, Notice, ReadAloudButton, Text } from '../ui';

const NoteStep = ({ control }) => {
  const { t } = useTranslation();
  useAnnouncement(t('checkIn.note.question'));

  return (
    <>
      <Text role="heading" aria-level={2} variant="title">
        {t('checkIn.note.question')}
      </Text>
      <ReadAloudButton
        text={`${t('checkIn.note.question')} ${t('checkIn.note.hint')} ${t('checkIn.notMonitored')}`}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('checkIn.note.label')}
        hint={t('checkIn.note.hint')}
        multiline
      />
      <Notice tone="neutral" message={t('checkIn.notMonitored')} />
    </>
  );
};

export default NoteStep;
