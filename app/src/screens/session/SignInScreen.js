import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Card, Down, FlowerMark, Notice, Text } from '../../components/common';
import { PasswordForm } from '../../components/session/PasswordForm';
import { QuickUnlock } from '../../components/session/QuickUnlock';
import { BRAND_GRADIENT, space } from '../../constants/theme';
import { useSessionState } from '../../hooks/useSession';

const REASONS = {
  expired: 'Your session has ended. Please sign in again.',
  idle: 'Arnika locked itself after 15 minutes without use.',
  failed: 'Not recognised. Try again, or use your password.',
  lockedOut: 'Biometrics failed too many times. Please use your password.',
  invalidated: 'The fingerprints or face on this phone have changed. Please use your password.',
};

export function SignInScreen() {
  const explanation = REASONS[useSessionState().reason];

  return (
    <LinearGradient colors={BRAND_GRADIENT} style={styles.fill}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <Down gap="tight" style={styles.brand}>
              <FlowerMark />
              <Text kind="huge" tone="white" role="heading" aria-level={1}>
                Arnika
              </Text>
              <Text tone="white" isCentred>
                Your visits, results and prescriptions
              </Text>
            </Down>
            <Card>
              {explanation && <Notice isNews message={explanation} />}
              <PasswordForm />
              <QuickUnlock />
              <Text kind="secondary" isCentred>
                No account? Ask at any reception desk.
              </Text>
            </Card>
          </ScrollView>
        </KeyboardAvoidingView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: space.edge, gap: space.wide },
  brand: { alignItems: 'center' },
});
