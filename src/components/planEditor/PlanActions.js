import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEndPlan } from '../../api/services/Plan.Service';
import { ConfirmDialog, ListGroup, ListRow } from '../ui';
import SaveTemplateSheet from './SaveTemplateSheet';

const PlanActions = ({ form, discipline, basePlan, isColleaguePlan, onEnded }) => {
  const { t } = useTranslation();
  const endPlan = useEndPlan();
  const hasItems = useWatch({ control: form.control, name: 'items' }).length > 0;
  const [openDialog, setOpenDialog] = useState(null);

  const closeDialog = () => {
    setOpenDialog(null);
    endPlan.reset();
  };

  if (!hasItems && !basePlan) return null;
  return (
    <>
      <ListGroup>
        {hasItems && (
          <ListRow
            icon="content-copy"
            title={t('templates.saveAs')}
            onPress={() => setOpenDialog('template')}
          />
        )}
        {basePlan && (
          <ListRow
            icon="stop-circle-outline"
            tone="danger"
            title={t('planEditor.end')}
            onPress={() => setOpenDialog('end')}
          />
        )}
      </ListGroup>
      {openDialog === 'template' && (
        <SaveTemplateSheet discipline={discipline} draft={form.getValues()} onClose={closeDialog} />
      )}
      {openDialog === 'end' && basePlan && (
        <ConfirmDialog
          title={t('planEditor.endTitle')}
          message={t(isColleaguePlan ? 'planEditor.endColleagueMessage' : 'planEditor.endMessage', {
            name: basePlan.therapistName,
          })}
          confirmLabel={t('planEditor.end')}
          isDestructive
          isLoading={endPlan.isPending}
          error={endPlan.error}
          onConfirm={() =>
            endPlan.mutate(
              { planId: basePlan.id, isReplacementConfirmed: isColleaguePlan },
              { onSuccess: onEnded },
            )
          }
          onCancel={closeDialog}
        />
      )}
    </>
  );
};

export default PlanActions;
