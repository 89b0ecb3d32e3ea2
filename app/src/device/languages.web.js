export const preferredLanguages = () => navigator.languages;

export function declareLanguage(language) {
  document.documentElement.lang = language;
}
