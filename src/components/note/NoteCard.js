import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { COLORS } from '../../theme';
import { Card, Icon, Row, Stack, StatusPill, Text } from '../ui';

const STATUS_STYLES = {
  signed: { tone: 'success', icon: 'lock-outline' },
  draft: { tone: 'attention', icon: 'pencil-outline' },
  notStarted: { tone: 'attention', icon: 'note-plus-outline' },
};

const NoteCard = ({ note, isNameFirst = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useTimeFormat();
  const dateText = formatDateTime(note.startAt, 'medium');
  const [title, detail] = isNameFirst ? [note.personName, dateText] : [dateText, note.personName];

  return (
    <Card gap="sm" onPress={() => navigation.navigate('SessionNote', { appointmentId: note.id })}>
      <Row>
        <Stack gap="none" isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="small" isMuted>
            {detail} · {t(`disciplines.${note.discipline}`)}
          </Text>
        </Stack>
        <Icon name="chevron-right" color={COLORS.textSecondary} />
      </Row>
      {Boolean(note.excerpt) && <Text numberOfLines={2}>{note.excerpt}</Text>}
      <Row gap="sm" canWrap>
        <StatusPill label={t(`note.status.${note.status}`)} {...STATUS_STYLES[note.status]} />
        {note.addendumCount > 0 && (
          <StatusPill
            tone="neutral"
            label={t('note.addendumCount', { count: note.addendumCount })}
          />
        )}
      </Row>
    </Card>
  );
};

export default NoteCard;
