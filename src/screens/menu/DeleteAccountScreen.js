import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountDeletion } from '../../api/services/Account.Service';
import ReauthenticationGate from '../../components/account/ReauthenticationGate';
import { Button, ErrorNotice, Notice, Screen, Text } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';

const DeleteAccountScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const canExportRecord = user.role === 'patient';
  const deletion = useAccountDeletion(user.id);
  const [hasReadConsequences, setHasReadConsequences] = useState(false);

  if (!hasReadConsequences) {
    return (
      <Screen
        title={t('deletion.title')}
        footer={
          <Button
            variant="danger"
            label={t('deletion.proceed')}
            onPress={() => setHasReadConsequences(true)}
          />
        }
        isForm
      >
        <Notice
          icon="archive-outline"
          title={t('deletion.keptTitle')}
          message={t(`deletion.kept.${user.role}`)}
        >
          {canExportRecord && (
            <Button
              variant="outlined"
              icon="folder-download-outline"
              label={t('deletion.getRecord')}
              onPress={() => navigation.navigate('MyRecord')}
            />
          )}
        </Notice>
        <Notice
          tone="danger"
          icon="delete-outline"
          title={t('deletion.removedTitle')}
          message={t(`deletion.removed.${user.role}`)}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('deletion.title')} isForm>
      <ReauthenticationGate mutation={deletion}>
        <Text variant="subheading">{t('deletion.finalQuestion')}</Text>
        <Text>{t('deletion.finalWarning', { email: user.email })}</Text>
        <ErrorNotice error={deletion.error} />
        <Button
          variant="danger"
          label={t('deletion.confirm')}
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate()}
        />
        <Button
          variant="tinted"
          label={t('deletion.keep')}
          isDisabled={deletion.isPending}
          onPress={() => navigation.goBack()}
        />
      </ReauthenticationGate>
    </Screen>
  );
};

export default DeleteAccountScreen;
