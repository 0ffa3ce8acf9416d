import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRouteNames } from '../../hooks/useRouteNames';
import { Button } from '../ui';

const InviteLink = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useRouteNames().includes('RedeemInvite')) return null;
  return (
    <Button
      variant="text"
      label={t('signIn.haveInvite')}
      onPress={() => navigation.navigate('RedeemInvite')}
    />
  );
};

export default InviteLink;
