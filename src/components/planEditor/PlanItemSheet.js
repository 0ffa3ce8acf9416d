import { useTranslation } from 'react-i18next';
import { getExerciseText } from '../../../functions/domain/plans/exerciseText';
import { planItemSchema, SIDES } from '../../../functions/domain/plans/schema';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import ExerciseInstructions from '../exercise/ExerciseInstructions';
import DoseFields from '../library/DoseFields';
import { Button, FormChipGroup, FormTextField, Row, Sheet } from '../ui';

const PlanItemSheet = ({ item, onSave, onRemove, onClose }) => {
  const { t, i18n } = useTranslation();
  const { control, handleSubmit, formState } = useSchemaForm(
    planItemSchema,
    planItemSchema.cast(item, { stripUnknown: true }),
  );

  return (
    <Sheet
      title={getExerciseText(item.exercise, i18n.language).title}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Row gap="sm" canWrap>
          <Button
            variant="danger"
            icon="trash-can-outline"
            label={t('common.remove')}
            onPress={onRemove}
          />
          <Button
            label={t('common.done')}
            isFlexible
            onPress={handleSubmit(fields => onSave({ ...item, ...fields }))}
          />
        </Row>
      }
    >
      <DoseFields control={control} />
      <FormChipGroup
        control={control}
        name="side"
        label={t('dose.fields.side')}
        options={[null, ...SIDES].map(value => ({
          value,
          label: t(`dose.sideChoices.${value ?? 'none'}`),
        }))}
      />
      <FormTextField control={control} name="note" label={t('planEditor.note')} multiline />
      <ExerciseInstructions exercise={item.exercise} />
    </Sheet>
  );
};

export default PlanItemSheet;
