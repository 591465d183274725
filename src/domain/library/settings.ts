import type { Library, Settings } from '../types';

export function updateSettings(library: Library, fields: Partial<Settings>): Library {
  return { ...library, settings: { ...library.settings, ...fields } };
}
