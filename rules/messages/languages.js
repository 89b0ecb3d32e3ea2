/** Each language's name for itself, and the locale of its dates and numbers. */
export const LANGUAGES = {
  en: { locale: 'en-US', name: 'English' },
  es: { locale: 'es-US', name: 'Español' },
};

export const DEFAULT_LANGUAGE = 'en';

/** The first of a person's language tags, such as "es-MX", that we have. */
export const chooseLanguage = (tags) =>
  tags
    .map((tag) => tag.toLowerCase().split('-')[0])
    .find((language) => Object.hasOwn(LANGUAGES, language)) ?? DEFAULT_LANGUAGE;
