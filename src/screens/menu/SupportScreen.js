import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteTicket, useTicketPages } from '../../api/services/Ticket.Service';
import TicketCard from '../../components/ticket/TicketCard';
import TicketForm from '../../components/ticket/TicketForm';
import {
  ConfirmDialog,
  PagedList,
  Screen,
  SectionTitle,
  SkeletonRows,
  Text,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';

const SupportScreen = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useTicketPages(user.id);
  const deletion = useDeleteTicket();
  const [ticketIdToDelete, setTicketIdToDelete] = useState(null);

  const closeDialog = () => {
    setTicketIdToDelete(null);
    deletion.reset();
  };

  return (
    <Screen title={t('menu.Support')} isScrollable={false} isForm>
      <PagedList
        query={query}
        header={
          <>
            <Text isMuted>{t(`support.introduction.${user.role}`)}</Text>
            <TicketForm />
            <SectionTitle title={t('support.tickets')} />
          </>
        }
        renderItem={({ item }) => (
          <TicketCard ticket={item} onDelete={() => setTicketIdToDelete(item.id)} />
        )}
        skeleton={<SkeletonRows count={2} hasAvatar={false} />}
        empty={{ icon: 'lifebuoy', title: t('support.empty'), message: t('support.emptyHint') }}
      />
      <ConfirmDialog
        isVisible={ticketIdToDelete !== null}
        title={t('support.deleteTitle')}
        message={t('support.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(ticketIdToDelete, { onSuccess: closeDialog })}
        onCancel={closeDialog}
      />
    </Screen>
  );
};

export default SupportScreen;
