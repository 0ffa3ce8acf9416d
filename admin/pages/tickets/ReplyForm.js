import { replyFormSchema } from '../../../functions/domain/admin/schema';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { showToast } from '../../../src/store/noticeStore';
import { getFirstName } from '../../../src/utils/formatName';
import { useActionMutation } from '../../api/actions';
import { useAgent } from '../../api/session';
import { Button, ErrorNotice, Field } from '../../components/ui';

// In memory only. A draft outlives a change of ticket or page, and an idle sign-out.
const drafts = new Map();

const getHint = ({ author, language, reply }) => {
  const firstName = getFirstName(author.name);
  return [
    reply ? 'This replaces the earlier reply.' : `${firstName} will read this in the app.`,
    language === 'es' && `${firstName} uses Mendstep in Spanish.`,
  ]
    .filter(Boolean)
    .join(' ');
};

const ReplyForm = ({ ticket, onDone }) => {
  const draftKey = `${useAgent().id}/${ticket.id}`;
  const form = useSchemaForm(replyFormSchema, { reply: drafts.get(draftKey) ?? '' });
  const replying = useActionMutation('admin.replyToTicket', {
    onSuccess: () => {
      drafts.delete(draftKey);
      showToast(`Reply sent to ${ticket.author.name}.`);
    },
  });
  const closing = useActionMutation('admin.closeTicket', {
    onSuccess: () => showToast('Ticket closed.'),
  });

  const submitForm = form.handleSubmit(({ reply }) => {
    const input = { ticketId: ticket.id, reply, previousReply: ticket.reply };
    replying.mutate(input, { onSuccess: onDone });
  });

  return (
    <form className="stack" noValidate onSubmit={submitForm}>
      <Field
        as="textarea"
        label="Reply"
        rows={5}
        hint={getHint(ticket)}
        error={form.formState.errors.reply}
        {...form.register('reply', { onChange: event => drafts.set(draftKey, event.target.value) })}
      />
      <ErrorNotice error={replying.error ?? closing.error} />
      <div className="actions">
        {ticket.status !== 'closed' && (
          <Button
            variant="outlined"
            label={ticket.reply ? 'Close ticket' : 'Close without a reply'}
            isLoading={closing.isPending}
            onClick={() => closing.mutate({ ticketId: ticket.id }, { onSuccess: onDone })}
          />
        )}
        <Button type="submit" icon="send" label="Send reply" isLoading={replying.isPending} />
      </div>
    </form>
  );
};

export default ReplyForm;
