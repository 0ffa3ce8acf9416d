import { useTranslation } from 'react-i18next';
import { COLORS } from '../../theme';
import { Icon, Row, Stack, Text } from '../ui';

const STATUS_STYLES = {
  restoring: { icon: 'cloud-outline', color: COLORS.textSecondary },
  idle: { icon: 'cloud-outline', color: COLORS.textSecondary },
  saving: { icon: 'cloud-upload-outline', color: COLORS.textSecondary },
  saved: { icon: 'cloud-check-outline', color: COLORS.success },
  onDevice: { icon: 'cellphone-check', color: COLORS.attention },
  failed: { icon: 'alert-circle-outline', color: COLORS.danger },
};

const DraftStatus = ({ status }) => {
  const { t } = useTranslation();
  const { icon, color } = STATUS_STYLES[status];
  return (
    <Row gap="sm">
      <Icon name={icon} size={20} color={color} />
      <Stack isFlexible>
        <Text variant="small" color={color}>
          {t(`note.saveStatus.${status}`)}
        </Text>
      </Stack>
    </Row>
  );
};

export default DraftStatus;
