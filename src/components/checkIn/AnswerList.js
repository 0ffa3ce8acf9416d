import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  listAnsweredQuestions,
  listAnswerLabels,
} from '../../../functions/domain/checkIns/questions';
import { SPACING } from '../../theme';
import { ListGroup, Stack, Text } from '../ui';

const AnswerRow = ({ topic, labels }) => (
  <Stack accessible gap="xs" style={styles.row}>
    <Text variant="small" isMuted>
      {topic}
    </Text>
    {labels.map(label => (
      <Text key={label} variant="bodyStrong">
        {label}
      </Text>
    ))}
  </Stack>
);

const AnswerList = ({ answers, note }) => {
  const { t, i18n } = useTranslation();
  return (
    <ListGroup>
      {note !== '' && <AnswerRow topic={t('checkIn.note.title')} labels={[note]} />}
      {listAnsweredQuestions(answers).map(question => (
        <AnswerRow
          key={question.id}
          topic={t(`checkIn.topic.${question.id}`)}
          labels={listAnswerLabels(question, answers[question.id], i18n.language)}
        />
      ))}
    </ListGroup>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

export default AnswerList;
