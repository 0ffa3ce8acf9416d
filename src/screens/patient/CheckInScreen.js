import { useTranslation } from 'react-i18next';
import CheckInList from '../../components/checkIn/CheckInList';
import SelfReportGate from '../../components/checkIn/SelfReportGate';
import { Button, Card, Notice, Screen, SectionTitle, Text } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';

const CheckInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const patient = useCurrentUser();

  const header = (
    <>
      <Card tone="tint">
        <Text role="heading" aria-level={2} variant="title">
          {t('checkIn.intro.title')}
        </Text>
        <Text>{t('checkIn.intro.message')}</Text>
        <Button
          label={t('checkIn.intro.start')}
          onPress={() => navigation.navigate('CheckInQuestions')}
        />
      </Card>
      <Notice tone="neutral" message={t('checkIn.notMonitored')} />
      <SectionTitle title={t('checkIn.history')} />
    </>
  );

  return (
    <SelfReportGate title={t('checkIn.title')}>
      <Screen title={t('checkIn.title')} isScrollable={false}>
        <CheckInList patientId={patient.id} header={header} />
      </Screen>
    </SelfReportGate>
  );
};

export default CheckInScreen;
