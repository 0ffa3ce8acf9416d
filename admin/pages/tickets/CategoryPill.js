import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components/ui';

const TONE_BY_CATEGORY = { question: 'tint', bug: 'attention', feedback: 'progress' };

const CategoryPill = ({ category }) => {
  const { t } = useTranslation();
  return (
    <StatusPill label={t(`support.categories.${category}`)} tone={TONE_BY_CATEGORY[category]} />
  );
};

export default CategoryPill;
