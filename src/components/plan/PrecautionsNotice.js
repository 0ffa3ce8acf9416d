import { useTranslation } from 'react-i18next';
import { Notice } from '../ui';

/** Renders nothing when `text` is empty. */
const PrecautionsNotice = ({ text }) => {
  const { t } = useTranslation();
  return text ? <Notice tone="attention" title={t('plans.precautions')} message={text} /> : null;
};

export default PrecautionsNotice;
