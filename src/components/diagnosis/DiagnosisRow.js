import { useTranslation } from 'react-i18next';
import { getDiagnosisName } from '../../../functions/domain/diagnoses';
import { ListRow } from '../ui';

const DiagnosisRow = ({ code, ...props }) => {
  const { t, i18n } = useTranslation();
  const name = getDiagnosisName(code, i18n.language);
  return (
    <ListRow title={name ?? code} subtitle={name ? code : t('diagnosis.unlisted')} {...props} />
  );
};

export default DiagnosisRow;
