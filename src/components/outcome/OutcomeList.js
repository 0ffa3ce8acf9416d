import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutcomes } from '../../api/services/Outcome.Service';
import { PagedList } from '../ui';
import MarkErrorDialog from './MarkErrorDialog';
import OutcomeRow from './OutcomeRow';

const OutcomeList = ({ patientId, header }) => {
  const { t } = useTranslation();
  const query = useOutcomes(patientId);
  const [outcomeToMark, setOutcomeToMark] = useState(null);

  return (
    <>
      <PagedList
        query={query}
        header={header}
        renderItem={({ item }) => <OutcomeRow outcome={item} onMarkError={setOutcomeToMark} />}
        empty={{
          icon: 'ruler',
          title: t('outcome.empty.title'),
          message: t('outcome.empty.message'),
        }}
      />
      {outcomeToMark && (
        <MarkErrorDialog outcome={outcomeToMark} onClose={() => setOutcomeToMark(null)} />
      )}
    </>
  );
};

export default OutcomeList;
