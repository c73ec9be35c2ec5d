import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';

export const FONTS = { Lexend_400Regular, Lexend_600SemiBold };
