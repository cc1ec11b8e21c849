export function getEditorPath({ id, eventId }) {
  return `/games/${eventId}/tickets/${id}`;
}

export async function saveSoldPrice(page, text) {
  await page.getByLabel('Sold price').fill(text);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}
