/** Lowercases `text` and removes its accents and apostrophes: `Hawaiʻi` gives `hawaii`. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘ʻ]/g, '');
}
