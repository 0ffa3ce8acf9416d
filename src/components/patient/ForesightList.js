import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SectionTitle, Text } from '../ui';

const SUGGESTION_STYLES = {
  ease: { icon: 'arrow-down-bold-outline', tone: 'attention' },
  progress: { icon: 'arrow-up-bold-outline', tone: 'success' },
};

const describeSuggestion = (t, language, exercises, suggestion) => {
  const lines = exercises
    .filter(row => row.suggestion === suggestion)
    .map(row => t('foresight.exerciseFigures', { ...row, title: row.title[language] }));
  if (lines.length === 0) return null;
  return {
    ...SUGGESTION_STYLES[suggestion],
    title: t(`foresight.${suggestion}`),
    subtitle: lines.join('\n'),
  };
};

const listFindings = (t, language, { dropoutSign, trends, exercises, outcomes }) =>
  [
    dropoutSign && {
      icon: 'trending-down',
      tone: 'progress',
      title: t('foresight.dropoutTitle'),
      subtitle: t(`foresight.dropout.${dropoutSign.reason}`, dropoutSign),
    },
    trends.pain.direction === 'rising' && {
      icon: 'trending-up',
      tone: 'attention',
      title: t('foresight.painRising'),
      subtitle: t('foresight.painFigures', trends.pain),
    },
    describeSuggestion(t, language, exercises, 'ease'),
    describeSuggestion(t, language, exercises, 'progress'),
    ...outcomes.map(
      ({ name, projection }) =>
        projection && {
          icon: 'flag-checkered',
          title: t('foresight.projection', { count: projection.weekCount }),
          subtitle: t('foresight.projectionFigures', { ...projection, name: name[language] }),
        },
    ),
  ].filter(Boolean);

const ForesightList = ({ overview, onEditPlan }) => {
  const { t, i18n } = useTranslation();
  const findings = listFindings(t, i18n.language, overview);
  if (findings.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('foresight.title')} />
      <ListGroup>
        {findings.map(finding => (
          <ListRow
            key={finding.subtitle}
            {...finding}
            accessibilityHint={t('foresight.opensEditor')}
            onPress={onEditPlan}
          />
        ))}
      </ListGroup>
      <Text variant="small" isMuted>
        {t('foresight.disclaimer')}
      </Text>
    </>
  );
};

export default ForesightList;
