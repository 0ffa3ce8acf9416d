import { useTranslation } from 'react-i18next';
import { NONE_LABEL, SCALE_MAX } from '../../../functions/domain/checkIns/questions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ReadAloudButton, Stack, Text } from '../ui';
import AnswerInput from './AnswerInput';

const listSpokenChoices = (question, language) => {
  if (question.type === 'scale') {
    return [`0: ${question.minLabel[language]}`, `${SCALE_MAX}: ${question.maxLabel[language]}`];
  }
  const labels = question.options.map(option => option.label[language]);
  return question.type === 'multiple' ? [...labels, NONE_LABEL[language]] : labels;
};

const QuestionStep = ({ question, value, onChange }) => {
  const { t, i18n } = useTranslation();
  const text = question.text[i18n.language];
  useAnnouncement(text);

  return (
    <>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="title">
          {text}
        </Text>
        {question.type === 'multiple' && <Text isMuted>{t('checkIn.hint.multiple')}</Text>}
      </Stack>
      <ReadAloudButton text={`${text} ${listSpokenChoices(question, i18n.language).join('. ')}.`} />
      <AnswerInput question={question} value={value} onChange={onChange} />
    </>
  );
};

export default QuestionStep;
