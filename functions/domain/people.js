export const DISCIPLINES = ['PT', 'OT', 'SLP'];

export const LANGUAGES = ['en', 'es'];
