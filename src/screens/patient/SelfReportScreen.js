import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutcomes } from '../../api/services/Outcome.Service';
import SelfReportGate from '../../components/checkIn/SelfReportGate';
import OutcomeList from '../../components/outcome/OutcomeList';
import SelfReportSheet from '../../components/outcome/SelfReportSheet';
import { ListGroup, ListRow, Screen, SectionTitle } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';

const INSTRUMENT_ICONS = { nprs: 'lightning-bolt-outline', psfs: 'walk' };

const SelfReportScreen = () => {
  const { t } = useTranslation();
  const patient = useCurrentUser();
  const firstPage = useOutcomes(patient.id).data?.pages[0];
  const [openInstrument, setOpenInstrument] = useState(null);

  const header = firstPage && (
    <>
      <ListGroup>
        {Object.entries(INSTRUMENT_ICONS).map(([instrument, icon]) => (
          <ListRow
            key={instrument}
            icon={icon}
            title={t(`selfReport.${instrument}.title`)}
            subtitle={t(`selfReport.${instrument}.subtitle`)}
            onPress={() => setOpenInstrument(instrument)}
          />
        ))}
      </ListGroup>
      <SectionTitle title={t('selfReport.history')} />
    </>
  );

  return (
    <SelfReportGate title={t('selfReport.title')}>
      <Screen title={t('selfReport.title')} isScrollable={false}>
        <OutcomeList patientId={patient.id} header={header} />
        {openInstrument && (
          <SelfReportSheet
            instrument={openInstrument}
            activityNames={firstPage.activityNames}
            onClose={() => setOpenInstrument(null)}
          />
        )}
      </Screen>
    </SelfReportGate>
  );
};

export default SelfReportScreen;
