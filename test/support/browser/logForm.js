export const choosePainAndDifficulty = async (page, pain) => {
  const [painScale, difficultyScale] = [0, 1].map(index => page.getByRole('radiogroup').nth(index));
  await painScale.getByRole('radio', { name: String(pain), exact: true }).click();
  await difficultyScale.getByRole('radio', { name: '2' }).click();
};

export const submitLogForm = async (page, pain) => {
  await choosePainAndDifficulty(page, pain);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
};
