import { useTranslation } from 'react-i18next';
import { isKnownCategory, searchDiagnoses } from '../../../functions/domain/diagnoses';
import {
  isWellFormedCode,
  normalizeCode,
  REPLACED_CODES,
} from '../../../functions/domain/diagnoses/codes';
import { Button, EmptyState, IconButton, ListGroup, Notice, StatusPill, Text } from '../ui';
import DiagnosisRow from './DiagnosisRow';

const MAX_RESULT_COUNT = 25;

const DiagnosisResults = ({ searchText, recordedCodes, isAdding, onAdd }) => {
  const { t } = useTranslation();
  const typedCode = normalizeCode(searchText);
  const replacementPrefix = REPLACED_CODES[typedCode];
  const matches = searchDiagnoses(replacementPrefix ?? searchText);

  if (matches.length === 0 && isWellFormedCode(typedCode)) {
    return (
      <Notice
        title={t('diagnosis.otherCode.title', { code: typedCode })}
        message={t('diagnosis.otherCode.message')}
      >
        <Button
          label={t('diagnosis.add', { code: typedCode })}
          isLoading={isAdding}
          onPress={() => onAdd(typedCode)}
        />
      </Notice>
    );
  }
  if (matches.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title={t('diagnosis.noMatch.title')}
        message={t('diagnosis.noMatch.message')}
      />
    );
  }

  return (
    <>
      {isKnownCategory(typedCode) && (
        <Notice message={t('errors.diagnosisIsCategory', { code: typedCode })} />
      )}
      {replacementPrefix && <Notice message={t('errors.diagnosisReplaced', { code: typedCode })} />}
      <ListGroup>
        {matches.slice(0, MAX_RESULT_COUNT).map(({ code }) => (
          <DiagnosisRow
            key={code}
            code={code}
            trailing={
              recordedCodes.includes(code) ? (
                <StatusPill tone="success" icon="check" label={t('diagnosis.recorded')} />
              ) : (
                <IconButton
                  icon="plus"
                  label={t('diagnosis.add', { code })}
                  isDisabled={isAdding}
                  onPress={() => onAdd(code)}
                />
              )
            }
          />
        ))}
      </ListGroup>
      {matches.length > MAX_RESULT_COUNT && (
        <Text isMuted align="center">
          {t('diagnosis.moreMatches', { shown: MAX_RESULT_COUNT, total: matches.length })}
        </Text>
      )}
    </>
  );
};

export default DiagnosisResults;
