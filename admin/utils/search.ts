function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/\p{Diacritic}/gu, "")
    .toLowerCase()
}

/** Ignores letter case, accents and spaces around `searchText`. */
export function matchesSearch(text: string, searchText: string): boolean {
  return normalizeText(text).includes(normalizeText(searchText.trim()))
}
