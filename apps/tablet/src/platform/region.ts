import { getLocales } from 'expo-localization';

/** The device's ISO 3166 country code, if it has one. */
export const deviceRegion = (): string | undefined => getLocales()[0].regionCode ?? undefined;
