import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { TONES } from '../../theme';
import MessageTherapistButton from '../message/MessageTherapistButton';
import { Card, Icon, Row, Stack, Text } from '../ui';
import { RISK_APPEARANCES } from './riskAppearances';

const RiskCard = ({ checkIn: { risk, minimumRisk, riskRuleIds } }) => {
  const { t } = useTranslation();
  const { role, primaryTherapistId } = useCurrentUser();
  const { tone, icon } = RISK_APPEARANCES[risk];
  const { color } = TONES[tone];
  const reasonIds = risk === minimumRisk ? riskRuleIds : [...riskRuleIds, 'model'];
  // The next step must not compete with a warning sign's more urgent advice.
  const nextStepId = riskRuleIds.includes('warningSign') ? 'warningSign' : risk;
  const shouldOfferMessage = role === 'patient' && ['medium', 'high'].includes(nextStepId);

  return (
    <Card tone={tone} gap="sm">
      <Row gap="sm">
        <Icon name={icon} size={28} color={color} />
        <Stack isFlexible>
          <Text role="heading" aria-level={2} variant="heading" color={color}>
            {t(`risk.${risk}.label`)}
          </Text>
        </Stack>
      </Row>
      <Text variant="bodyStrong">{t(`risk.${nextStepId}.${role}`)}</Text>
      {reasonIds.length > 0 && <Text>{reasonIds.map(id => t(`risk.reason.${id}`)).join(' ')}</Text>}
      {shouldOfferMessage && <MessageTherapistButton therapistId={primaryTherapistId} />}
    </Card>
  );
};

export default RiskCard;
