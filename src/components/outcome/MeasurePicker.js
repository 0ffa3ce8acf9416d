import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { INSTRUMENTS } from '../../../functions/domain/outcomes/instruments';
import { CUSTOM_INSTRUMENT, formatScore } from '../../../functions/domain/outcomes/measures';
import { findSeries } from '../../../functions/domain/outcomes/series';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { ListGroup, ListRow, SectionTitle } from '../ui';
import { describeMeasure } from './describeMeasure';

/** Calls `onSelect({ instrument, series })`, where `series` is set for a measure already in use. */
const MeasurePicker = ({ seriesList, onSelect }) => {
  const { t, i18n } = useTranslation();
  const { formatDate } = useTimeFormat();
  const { disciplines } = useCurrentUser();

  const unusedInstruments = INSTRUMENTS.filter(({ id }) => !findSeries(seriesList, id));
  const isSuggested = instrument =>
    instrument.disciplines.some(discipline => disciplines.includes(discipline));
  const groups = [
    { id: 'suggested', instruments: unusedInstruments.filter(isSuggested) },
    { id: 'other', instruments: unusedInstruments.filter(instrument => !isSuggested(instrument)) },
  ].filter(group => group.instruments.length > 0);

  return (
    <>
      <ListGroup>
        {seriesList.map(series => (
          <ListRow
            key={series.id}
            icon="chart-line"
            title={series.name[i18n.language]}
            subtitle={t('outcome.latestOn', {
              score: formatScore(series, series.latest.score, i18n.language),
              date: formatDate(series.latest.date),
            })}
            onPress={() => onSelect({ instrument: series.instrument, series })}
          />
        ))}
        <ListRow
          icon="plus"
          title={t('outcome.custom.title')}
          subtitle={t('outcome.custom.example')}
          onPress={() => onSelect({ instrument: CUSTOM_INSTRUMENT })}
        />
      </ListGroup>
      {groups.map(({ id, instruments }) => (
        <Fragment key={id}>
          <SectionTitle title={t(`outcome.group.${id}`)} />
          <ListGroup>
            {instruments.map(instrument => (
              <ListRow
                key={instrument.id}
                title={instrument.name[i18n.language]}
                subtitle={describeMeasure(instrument)}
                onPress={() => onSelect({ instrument: instrument.id })}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </>
  );
};

export default MeasurePicker;
