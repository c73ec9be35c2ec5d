// What Home waits for, begun before the router loads.
import { loadAsync } from 'expo-font';
import { openData } from './data/provider';
import { FONTS } from './ui/fonts';

openData();
// The root layout asks again, and carries on without a font that fails.
loadAsync(FONTS).catch(() => undefined);
