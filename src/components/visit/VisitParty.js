import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Avatar, Row, Stack, Text } from '../ui';
import { getOtherPartyName } from './otherParty';

/** The other party of `visit`, with its discipline and duration. */
const VisitParty = ({ visit, trailing }) => {
  const { t } = useTranslation();
  const name = getOtherPartyName(visit, useCurrentUser());

  return (
    <Row>
      <Avatar name={name} size={52} />
      <Stack gap="none" isFlexible>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="small" isMuted>
          {t('visits.summary', {
            discipline: t(`disciplines.${visit.discipline}`),
            minutes: visit.durationMin,
          })}
        </Text>
      </Stack>
      {trailing}
    </Row>
  );
};

export default VisitParty;
