import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { applyTemplate, createDraftItem } from '../../../functions/domain/plans/draft';
import { showToast } from '../../store/noticeStore';
import ExerciseFormSheet from '../library/ExerciseFormSheet';
import TemplateList from '../library/TemplateList';
import { Button, Row, SectionTitle, Sheet, Stack, Text } from '../ui';
import ExercisePickerSheet from './ExercisePickerSheet';
import SortablePlanItems from './SortablePlanItems';

const PlanExercisesSection = ({ form, discipline, patientLanguage, scrollRef }) => {
  const { t } = useTranslation();
  const { value: items, onChange: setItems } = useController({
    control: form.control,
    name: 'items',
  }).field;
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const addTemplate = template => {
    const draft = applyTemplate(form.getValues(), template);
    setItems(draft.items);
    form.setValue('precautions', draft.precautions, { shouldDirty: true });
    if (template.missingCount > 0)
      showToast(t('templates.missing', { count: template.missingCount }));
    closeSheet();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  };

  const templateList = (
    <TemplateList
      disciplines={[discipline]}
      precautionsLanguage={patientLanguage}
      onSelect={addTemplate}
    />
  );

  return (
    <>
      <Row gap="sm" canWrap>
        <Button
          variant="tinted"
          icon="plus"
          label={t('planEditor.addFromLibrary')}
          isFlexible
          onPress={() => setOpenSheet('library')}
        />
        <Button
          variant="tinted"
          icon="pencil-outline"
          label={t('planEditor.writeNew')}
          isFlexible
          onPress={() => setOpenSheet('newExercise')}
        />
      </Row>
      {items.length === 0 ? (
        <>
          <SectionTitle title={t('templates.start')} />
          {templateList}
        </>
      ) : (
        <>
          <Stack gap="none">
            <SectionTitle
              title={t('library.count', { count: items.length })}
              actionLabel={t('library.templates')}
              onAction={() => setOpenSheet('templates')}
            />
            <Text variant="small" isMuted>
              {t('planEditor.listHint')}
            </Text>
          </Stack>
          <SortablePlanItems items={items} scrollRef={scrollRef} onChange={setItems} />
        </>
      )}

      {openSheet === 'library' && (
        <ExercisePickerSheet
          discipline={discipline}
          items={items}
          onChange={setItems}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'newExercise' && (
        <ExerciseFormSheet
          initialFields={{ discipline }}
          onSaved={exercise => setItems([...items, createDraftItem(exercise)])}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'templates' && (
        <Sheet title={t('library.templates')} onClose={closeSheet}>
          <Text isMuted>{t('templates.addHint')}</Text>
          {templateList}
        </Sheet>
      )}
    </>
  );
};

export default PlanExercisesSection;
