import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Button, Card, Row, Stack, Text } from '../ui';

/** For the therapist: the patient's own words, which the summary never includes, and next actions. */
const FollowUpCard = ({ checkIn: { patientId, note } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const therapistId = useCurrentUser().id;

  return (
    <Card>
      {note !== '' && (
        <Stack gap="xs">
          <Text variant="smallStrong" isMuted>
            {t('checkIn.note.title')}
          </Text>
          <Text>{note}</Text>
        </Stack>
      )}
      <Row gap="sm" canWrap>
        <Button
          isFlexible
          variant="outlined"
          icon="message-text-outline"
          label={t('checkIn.followUp.message')}
          onPress={() => navigation.navigate('Thread', { patientId, therapistId })}
        />
        <Button
          isFlexible
          variant="outlined"
          icon="pencil-outline"
          label={t('checkIn.followUp.editPlan')}
          onPress={() => navigation.navigate('PlanEditor', { patientId })}
        />
      </Row>
    </Card>
  );
};

export default FollowUpCard;
