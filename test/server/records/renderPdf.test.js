import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createSolidImage } from '../../../dev/clinic/images.js';
import { createDocumentFormat } from '../../../functions/src/records/documentFormat.js';
import { renderPdf } from '../../../functions/src/records/pdf/renderPdf.js';

const PATIENT = { name: 'Pat Lee', dob: '1960-03-15', timezone: 'America/New_York' };

const renderImage = image =>
  renderPdf(
    { kind: 'note', patient: PATIENT, fontSize: 11, content: [{ image }] },
    createDocumentFormat(PATIENT, 'en'),
  );

test('document content cannot read a local file', async ({ onTestFinished }) => {
  const directory = await mkdtemp(join(tmpdir(), 'mendstep-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'photo.jpg');
  await createSolidImage().jpeg().toFile(path);

  await expect(renderImage(path)).rejects.toThrow(/denied/);
});

test('document content cannot request a URL', async ({ onTestFinished }) => {
  const handleRequest = vi.fn((_request, response) => response.end());
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');

  await expect(renderImage(`http://127.0.0.1:${server.address().port}/photo.jpg`)).rejects.toThrow(
    /denied/,
  );
  expect(handleRequest).not.toHaveBeenCalled();
});
