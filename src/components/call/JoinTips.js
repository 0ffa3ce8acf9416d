import { useTranslation } from 'react-i18next';
import { COLORS } from '../../theme';
import { Icon, Row, Stack, Text } from '../ui';

const TIP_ICONS = {
  patient: { propPhone: 'cellphone', clearFloor: 'seat-outline' },
  therapist: { privateRoom: 'door-closed', tools: 'note-edit-outline' },
};

const JoinTips = ({ role }) => {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      {Object.entries(TIP_ICONS[role]).map(([tip, icon]) => (
        <Row key={tip} align="flex-start">
          <Icon name={icon} color={COLORS.textSecondary} />
          <Stack isFlexible>
            <Text isMuted>{t(`join.tips.${tip}`)}</Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
};

export default JoinTips;
