export const getThreadPath = (patient, therapist) =>
  `/thread?patientId=${patient.id}&therapistId=${therapist.id}`;

export const getComposer = page => page.getByRole('textbox', { name: 'Message', exact: true });

export const clickSend = page => page.getByRole('button', { name: 'Send', exact: true }).click();

export const sendText = async (page, text) => {
  await getComposer(page).fill(text);
  await clickSend(page);
};

export const attachPhoto = async (page, buffer) => {
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose photo' }).click(),
  ]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
};

export const sendPhoto = async (page, buffer) => {
  await attachPhoto(page, buffer);
  await page.getByText('Photo ready to send').waitFor();
  await clickSend(page);
};

export const scrollMessages = (page, top) =>
  page.getByTestId('message-list').evaluate((list, offset) => list.scrollBy({ top: offset }), top);
