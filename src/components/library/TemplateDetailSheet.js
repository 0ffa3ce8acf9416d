import { useTranslation } from 'react-i18next';
import { useDeleteTemplate } from '../../api/services/Library.Service';
import { useIsOnline } from '../../store/connectivityStore';
import { requestConfirmation, showToast } from '../../store/noticeStore';
import PlanContents from '../plan/PlanContents';
import { Button, ErrorNotice, Sheet, Text } from '../ui';

const TemplateDetailSheet = ({ template, onClose }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deleteTemplate = useDeleteTemplate();

  const requestDeletion = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('templates.deleteTitle'),
      message: t('templates.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteTemplate.mutate(template.id, {
      onSuccess: () => {
        showToast(t('templates.deleted'));
        onClose();
      },
    });
  };

  return (
    <Sheet
      title={template.title}
      onClose={onClose}
      footer={
        template.isOwn && (
          <>
            <ErrorNotice error={deleteTemplate.error} />
            <Button
              variant="danger"
              label={t('templates.delete')}
              isLoading={deleteTemplate.isPending}
              isDisabled={!isOnline}
              onPress={requestDeletion}
            />
          </>
        )
      }
    >
      <Text isMuted>{t('templates.useHint')}</Text>
      <PlanContents precautions={template.precautions} items={template.items} />
    </Sheet>
  );
};

export default TemplateDetailSheet;
