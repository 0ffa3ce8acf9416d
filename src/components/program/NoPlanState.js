import { useTranslation } from 'react-i18next';
import { Card, EmptyState } from '../ui';

const NoPlanState = () => {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState icon="clipboard-text-outline" title={t('program.noPlan')} />
    </Card>
  );
};

export default NoPlanState;
