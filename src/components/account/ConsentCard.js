import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CONSENTS } from '../../../functions/domain/accounts/consents';
import { Button, Card, IconWell, ReadAloudButton, Row, Sheet, Stack, Text } from '../ui';

const ICONS = { telehealth: 'video-outline', data: 'shield-lock-outline' };

/** A consent's summary, with its full text one tap away. `children` give or withdraw it. */
const ConsentCard = ({ kind, status, children }) => {
  const { t, i18n } = useTranslation();
  const [isTextOpen, setIsTextOpen] = useState(false);
  const title = t(`consents.${kind}.title`);
  const paragraphs = CONSENTS[kind].paragraphs[i18n.language];

  return (
    <Card role="group" aria-label={title}>
      <Row>
        <IconWell icon={ICONS[kind]} />
        <Stack gap="xs" isFlexible>
          <Text role="heading" aria-level={2} variant="subheading">
            {title}
          </Text>
          {status}
        </Stack>
      </Row>
      <Text isMuted>{t(`consents.${kind}.summary`)}</Text>
      <Button variant="tinted" label={t('consents.readText')} onPress={() => setIsTextOpen(true)} />
      {children}
      <Sheet
        isVisible={isTextOpen}
        title={title}
        onClose={() => setIsTextOpen(false)}
        footer={<ReadAloudButton text={paragraphs.join(' ')} />}
      >
        {paragraphs.map(paragraph => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
      </Sheet>
    </Card>
  );
};

export default ConsentCard;
