import { useTranslation } from 'react-i18next';
import { groupCodesByArticle } from '../../../functions/domain/diagnoses/articles';
import { useDiagnoses } from '../../api/services/Diagnosis.Service';
import ConditionArticle from '../../components/diagnosis/ConditionArticle';
import { EmptyState, Notice, QueryState, Screen } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';

const ConditionInfoScreen = () => {
  const { t } = useTranslation();
  const query = useDiagnoses(useCurrentUser().id);

  const renderArticles = ({ codes }) => {
    if (codes.length === 0) {
      return (
        <EmptyState
          icon="book-open-variant-outline"
          title={t('condition.empty.title')}
          message={t('condition.empty.message')}
        />
      );
    }
    return (
      <>
        {groupCodesByArticle(codes).map(group => (
          <ConditionArticle key={group.codes[0]} {...group} />
        ))}
        <Notice tone="neutral" message={t('condition.disclaimer')} />
      </>
    );
  };

  return (
    <Screen title={t('condition.title')} onRefresh={query.refetch}>
      <QueryState query={query}>{renderArticles}</QueryState>
    </Screen>
  );
};

export default ConditionInfoScreen;
