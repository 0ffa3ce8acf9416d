import { useTranslation } from 'react-i18next';
import { NONE_LABEL, SCALE_MAX } from '../../../functions/domain/checkIns/questions';
import { NumberScale, Stack } from '../ui';
import AnswerOption from './AnswerOption';

/** `value` is undefined until the question is answered. "None of these" is an empty list. */
const AnswerInput = ({ question, value, onChange }) => {
  const { t, i18n } = useTranslation();
  const { language } = i18n;

  if (question.type === 'scale') {
    return (
      <NumberScale
        label={t('checkIn.hint.scale')}
        min={0}
        max={SCALE_MAX}
        minLabel={question.minLabel[language]}
        maxLabel={question.maxLabel[language]}
        value={value}
        onChange={onChange}
      />
    );
  }

  if (question.type === 'single') {
    return (
      <Stack gap="sm" role="radiogroup" aria-label={question.text[language]}>
        {question.options.map(({ id, label }) => (
          <AnswerOption
            key={id}
            role="radio"
            label={label[language]}
            isSelected={value === id}
            onPress={() => onChange(id)}
          />
        ))}
      </Stack>
    );
  }

  const selectedIds = value ?? [];
  const toggleOption = optionId => {
    const nextIds = selectedIds.includes(optionId)
      ? selectedIds.filter(id => id !== optionId)
      : [...selectedIds, optionId];
    onChange(nextIds.length > 0 ? nextIds : undefined);
  };

  return (
    <Stack gap="sm" role="group" aria-label={question.text[language]}>
      {question.options.map(({ id, label }) => (
        <AnswerOption
          key={id}
          role="checkbox"
          label={label[language]}
          isSelected={selectedIds.includes(id)}
          onPress={() => toggleOption(id)}
        />
      ))}
      <AnswerOption
        role="checkbox"
        label={NONE_LABEL[language]}
        isSelected={value?.length === 0}
        onPress={() => onChange([])}
      />
    </Stack>
  );
};

export default AnswerInput;
