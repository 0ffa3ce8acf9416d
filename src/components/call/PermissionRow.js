import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui';
import ReadinessIcon from './ReadinessIcon';

const PermissionRow = ({ name, icon, status = 'checking' }) => {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={icon}
      title={t(`join.${name}`)}
      subtitle={t(`join.permission.${status}`)}
      trailing={<ReadinessIcon isChecking={status === 'checking'} isReady={status === 'granted'} />}
    />
  );
};

export default PermissionRow;
