import { en } from './locales/en';

export const resources = { en: { translation: en } };
