import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useSettings } from '../data/hooks';
import { DataProvider } from '../data/provider';
import { ElsewherePrompt } from '../features/school/ElsewherePrompt';
import '../platform/leaving';
import { GestureRoot } from '../platform/swipe';
import { FONTS } from '../ui/fonts';
import { ThemeProvider, useTheme } from '../ui/theme';

export { CrashScreen as ErrorBoundary } from '../features/home/CrashScreen';

function Screens() {
  const { colors, reduceMotion } = useTheme();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: reduceMotion ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.ground },
      }}
    />
  );
}

function WithSettings() {
  const { textSize, reduceMotion } = useSettings();
  return (
    <ThemeProvider largeText={textSize === 'large'} reduceMotion={reduceMotion}>
      <Screens />
      <ElsewherePrompt />
    </ThemeProvider>
  );
}

export default function RootLayout() {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  return (
    <GestureRoot>
      <StatusBar style="auto" />
      <ThemeProvider>
        <DataProvider>{(fontsLoaded || fontError) && <WithSettings />}</DataProvider>
      </ThemeProvider>
    </GestureRoot>
  );
}
