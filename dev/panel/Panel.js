import { useMutation, useQuery } from '@tanstack/react-query';

const REFRESH_INTERVAL_MS = 2000;
const MODEL_DELAYS_MS = [0, 5000, 40_000];
const MODEL_MODES = ['normal', 'down', 'refuse', 'malformed'];

const requestJson = async (path, options) => {
  const response = await fetch(`/dev/api/${path}`, options);
  if (!response.ok) throw new Error(`/dev/api/${path} returned status ${response.status}`);
  return response.json();
};

const postJson = (path, body) => requestJson(path, { method: 'POST', body: JSON.stringify(body) });

const formatTime = instant => new Date(instant).toLocaleTimeString();

const TableCard = ({ title, rows, children }) => (
  <section>
    <h2>{title}</h2>
    {children}
    {rows.length === 0 && <p>Nothing yet.</p>}
    <table>
      <tbody>
        {rows.map((cells, rowIndex) => (
          <tr key={rowIndex}>
            {cells.map((cell, cellIndex) => (
              <td key={cellIndex}>{cell}</td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  </section>
);

const Panel = () => {
  const { data, error, refetch } = useQuery({
    queryKey: ['state'],
    queryFn: () => requestJson('state'),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const startVisit = useMutation({ mutationFn: () => postJson('visit') });
  const saveModel = useMutation({
    mutationFn: changes => postJson('model', changes),
    onSuccess: () => refetch(),
  });
  if (!data) return <p>{error?.message ?? 'Loading…'}</p>;

  return (
    <>
      <h1>Mendstep dev tools</h1>
      <p>
        Open the{' '}
        <a href="/" target="_blank">
          app
        </a>{' '}
        or the{' '}
        <a href="/admin/" target="_blank">
          console
        </a>
        . Each tab signs in separately.
      </p>
      <div className="cards">
        <TableCard
          title="Sample logins"
          rows={data.logins.map(({ email, label }) => [email, label])}
        >
          <p>
            Password: <code>{data.password}</code>
          </p>
        </TableCard>
        <section>
          <h2>Live visit</h2>
          <button onClick={() => startVisit.mutate()}>Start a visit now</button>
          <p role="status">
            {startVisit.error?.message ??
              (startVisit.isSuccess
                ? 'Booked. Join from both tabs.'
                : 'For ruth@example.com and pt@example.com.')}
          </p>
          <h2>Check-in model</h2>
          <label>
            Delay{' '}
            <select
              value={data.model.delayMs}
              onChange={event => saveModel.mutate({ delayMs: Number(event.target.value) })}
            >
              {MODEL_DELAYS_MS.map(delayMs => (
                <option key={delayMs} value={delayMs}>
                  {delayMs / 1000} s
                </option>
              ))}
            </select>
          </label>
          <label>
            Reply{' '}
            <select
              value={data.model.mode}
              onChange={event => saveModel.mutate({ mode: event.target.value })}
            >
              {MODEL_MODES.map(mode => (
                <option key={mode}>{mode}</option>
              ))}
            </select>
          </label>
        </section>
        <TableCard
          title="Mail"
          rows={data.mails.map(mail => [
            formatTime(mail.at),
            mail.to,
            `${mail.subject}\n${mail.body}`,
          ])}
        />
        <TableCard
          title="Mail from Firebase"
          rows={data.authMails.map(mail => [
            mail.newEmail ?? mail.email,
            <a href={mail.oobLink} target="_blank">
              {mail.requestType}
            </a>,
          ])}
        />
        <TableCard
          title="SMS"
          rows={data.texts.map(text => [formatTime(text.at), text.to, text.body])}
        />
        <TableCard
          title="Push"
          rows={data.pushes.map(push => [formatTime(push.createdAt), push.to, push.text])}
        />
      </div>
    </>
  );
};

export default Panel;
