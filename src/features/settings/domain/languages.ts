/** Each language is named in itself, whatever the app's language is. */
export const LANGUAGE_OPTIONS = [
  { value: 'zh', label: '简体中文' },
  { value: 'en', label: 'English' },
] as const;
