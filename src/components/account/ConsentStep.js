import { useTranslation } from 'react-i18next';
import { CONSENT_KINDS } from '../../../functions/domain/accounts/consents';
import { useLoginDiscard } from '../../api/services/Credential.Service';
import { Button, Card, ErrorNotice, FormCheckbox, Notice, Stack, Text } from '../ui';
import ConsentCard from './ConsentCard';

/** The last step of sign-up. It shows the address, since a mistyped one belongs to a stranger. */
const ConsentStep = ({ control, login, guardianName }) => {
  const { t } = useTranslation();
  const loginDiscard = useLoginDiscard();
  return (
    <>
      <Card tone="tint">
        <Stack gap="none">
          <Text variant="small">
            {t(login.isEmailVerified ? 'signUp.email' : 'signUp.checkEmail')}
          </Text>
          <Text variant="subheading">{login.email}</Text>
        </Stack>
        <ErrorNotice error={loginDiscard.error} />
        {!login.isEmailVerified && (
          <Button
            variant="outlined"
            label={t('account.changeEmail')}
            isLoading={loginDiscard.isPending}
            onPress={() => loginDiscard.mutate()}
          />
        )}
      </Card>
      {Boolean(guardianName) && (
        <Notice
          tone="attention"
          icon="account-child-outline"
          message={t('signUp.guardianNotice', { name: guardianName })}
        />
      )}
      {CONSENT_KINDS.map(kind => (
        <ConsentCard key={kind} kind={kind}>
          <FormCheckbox control={control} name={kind} label={t(`consents.${kind}.agree`)} />
        </ConsentCard>
      ))}
    </>
  );
};

export default ConsentStep;
