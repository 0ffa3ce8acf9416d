import { useTranslation } from 'react-i18next';
import { formatScore, getMeasure } from '../../../functions/domain/outcomes/measures';
import { useMarkOutcomeError } from '../../api/services/Outcome.Service';
import { ConfirmDialog, Notice } from '../ui';

const MarkErrorDialog = ({ outcome, onClose }) => {
  const { t, i18n } = useTranslation();
  const markError = useMarkOutcomeError();
  const measure = getMeasure(outcome);

  return (
    <ConfirmDialog
      title={t('outcome.error.title')}
      message={t('outcome.error.message', {
        name: measure.name[i18n.language],
        score: formatScore(measure, outcome.score, i18n.language),
      })}
      confirmLabel={t('outcome.error.action')}
      isDestructive
      isLoading={markError.isPending}
      error={markError.error}
      onConfirm={() => markError.mutate({ outcomeId: outcome.id }, { onSuccess: onClose })}
      onCancel={onClose}
    >
      {outcome.isBaseline && <Notice tone="attention" message={t('outcome.error.baselineMoves')} />}
    </ConfirmDialog>
  );
};

export default MarkErrorDialog;
