import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAddDiagnosis,
  useDiagnoses,
  useRemoveDiagnosis,
} from '../../api/services/Diagnosis.Service';
import DiagnosisResults from '../../components/diagnosis/DiagnosisResults';
import DiagnosisRow from '../../components/diagnosis/DiagnosisRow';
import {
  EmptyState,
  ErrorNotice,
  IconButton,
  ListGroup,
  QueryState,
  Screen,
  SearchBox,
} from '../../components/ui';
import { requestConfirmation, showToast } from '../../store/noticeStore';

const DiagnosesScreen = ({ route }) => {
  const { patientId } = route.params;
  const { t } = useTranslation();
  const query = useDiagnoses(patientId);
  const addDiagnosis = useAddDiagnosis();
  const removeDiagnosis = useRemoveDiagnosis();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const error = isSearching ? addDiagnosis.error : removeDiagnosis.error;

  const addCode = code =>
    addDiagnosis.mutate(
      { patientId, code },
      {
        onSuccess: () => {
          setSearchText('');
          showToast(t('diagnosis.added', { code }));
        },
      },
    );

  const removeCode = async code => {
    const isConfirmed = await requestConfirmation({
      title: t('diagnosis.removal.title', { code }),
      message: t('diagnosis.removal.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeDiagnosis.mutate({ patientId, code });
  };

  const renderCodes = ({ codes }) => {
    if (isSearching) {
      return (
        <DiagnosisResults
          searchText={searchText}
          recordedCodes={codes}
          isAdding={addDiagnosis.isPending}
          onAdd={addCode}
        />
      );
    }
    if (codes.length === 0) {
      return (
        <EmptyState
          icon="stethoscope"
          title={t('diagnosis.empty.title')}
          message={t('diagnosis.empty.message')}
        />
      );
    }
    return (
      <ListGroup>
        {codes.map(code => (
          <DiagnosisRow
            key={code}
            code={code}
            trailing={
              <IconButton
                icon="trash-can-outline"
                variant="plain"
                label={t('diagnosis.remove', { code })}
                onPress={() => removeCode(code)}
              />
            }
          />
        ))}
      </ListGroup>
    );
  };

  return (
    <Screen
      title={t('diagnosis.title')}
      subtitle={query.data?.patientName}
      footer={error && <ErrorNotice error={error} />}
    >
      <SearchBox label={t('diagnosis.search')} value={searchText} onChangeText={setSearchText} />
      <QueryState query={query}>{renderCodes}</QueryState>
    </Screen>
  );
};

export default DiagnosesScreen;
