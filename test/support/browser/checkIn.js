/** Chooses the option named `name` on the current question, then moves on. */
export const answerQuestion = async (page, name, nextLabel = 'Next') => {
  await page.getByLabel(name, { exact: true }).click();
  await page.getByRole('button', { name: nextLabel, exact: true }).click();
};
