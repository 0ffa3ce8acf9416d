import { useTranslation } from 'react-i18next';
import { formatDiagnosis } from '../../../functions/domain/diagnoses';
import en from '../../assets/articles/en.json';
import es from '../../assets/articles/es.json';
import { Card, IconWell, Notice, ReadAloudButton, Row, Stack, Text } from '../ui';

const ARTICLES = { en, es };

const SECTIONS = [
  { id: 'overview', icon: 'book-open-variant-outline' },
  { id: 'selfCare', icon: 'hand-heart-outline' },
  { id: 'outlook', icon: 'calendar-clock-outline' },
  { id: 'whenToGetHelp', icon: 'phone-alert-outline', tone: 'attention' },
];

/** The article for `codes`. A null `articleId` shows the codes and says that there is none. */
const ConditionArticle = ({ articleId, codes }) => {
  const { t, i18n } = useTranslation();
  const article = ARTICLES[i18n.language][articleId];
  const buildSpokenText = () =>
    [
      `${article.title}.`,
      ...SECTIONS.map(({ id }) => `${t(`condition.${id}`)}. ${article[id]}`),
    ].join(' ');

  return (
    <Card gap="lg">
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="title">
          {article?.title ?? t('condition.noArticle.title')}
        </Text>
        {codes.map(code => (
          <Text key={code} isMuted>
            {formatDiagnosis(code, i18n.language)}
          </Text>
        ))}
      </Stack>
      {article ? (
        <ReadAloudButton text={buildSpokenText()} />
      ) : (
        <Notice tone="neutral" message={t('condition.noArticle.message')} />
      )}
      {article &&
        SECTIONS.map(({ id, icon, tone }) => (
          <Stack key={id} gap="sm">
            <Row>
              <IconWell icon={icon} tone={tone} size={36} />
              <Stack isFlexible>
                <Text role="heading" aria-level={3} variant="subheading">
                  {t(`condition.${id}`)}
                </Text>
              </Stack>
            </Row>
            <Text>{article[id]}</Text>
          </Stack>
        ))}
    </Card>
  );
};

export default ConditionArticle;
