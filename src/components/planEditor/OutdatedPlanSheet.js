import { useTranslation } from 'react-i18next';
import { listPlanChanges } from '../../../functions/domain/plans/changes';
import PlanChangeList from '../plan/PlanChangeList';
import PlanContents from '../plan/PlanContents';
import { Button, Card, Sheet, Text } from '../ui';

/** Shown after a stale save. Either `basePlan` (the edited version) or `activePlan` may be null. */
const OutdatedPlanSheet = ({ basePlan, activePlan, onOverwrite, onDiscard, onClose }) => {
  const { t } = useTranslation();

  return (
    <Sheet
      title={t('planEditor.outdated.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('planEditor.outdated.saveMine')} onPress={onOverwrite} />
          <Button variant="tinted" label={t('unsaved.keepEditing')} onPress={onClose} />
          <Button
            variant="danger"
            label={t('planEditor.outdated.discardMine')}
            onPress={onDiscard}
          />
        </>
      }
    >
      <Text>
        {activePlan
          ? t('planEditor.outdated.saved', {
              name: activePlan.therapistName,
              version: activePlan.version,
            })
          : t('planEditor.outdated.ended')}
      </Text>
      {activePlan && basePlan && (
        <Card>
          <Text variant="smallStrong" isMuted>
            {t('planEditor.outdated.changes')}
          </Text>
          <PlanChangeList changes={listPlanChanges(basePlan, activePlan)} />
        </Card>
      )}
      {activePlan && !basePlan && (
        <PlanContents precautions={activePlan.precautions} items={activePlan.items} />
      )}
    </Sheet>
  );
};

export default OutdatedPlanSheet;
