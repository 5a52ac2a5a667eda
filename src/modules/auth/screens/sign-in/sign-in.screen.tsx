import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import {
  AppText,
  Banner,
  Button,
  Column,
  FormField,
  Icon,
  Logo,
  Touchable,
} from '../../../../shared';
import { useStyles } from './sign-in.style';
import { useSignInViewModel } from './sign-in.view-model';

// Keeps the Sign in button visible under the focused password field.
const KEYBOARD_OFFSET = 110;

export function SignInScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['auth', 'common']);
  const viewModel = useSignInViewModel();
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Touchable onPress={viewModel.toggleLanguage} style={styles.language}>
          <Icon name="globe-outline" color="secondary" size={18} />
          <AppText variant="label" color="secondary">
            {t('otherLanguage')}
          </AppText>
        </Touchable>
        <Column align="center" justify="center" gap={0} style={styles.brand}>
          <Logo size={92} />
          <AppText role="heading" variant="display" style={styles.name}>
            {t('common:appName')}
          </AppText>
          <AppText color="secondary">{t('tagline')}</AppText>
        </Column>
        {viewModel.errorText ? (
          <Banner
            tone="danger"
            icon="alert-circle"
            text={viewModel.errorText}
          />
        ) : (
          viewModel.hasExpired && (
            <Banner icon="information-circle" text={t('expired')} />
          )
        )}
        <FormField
          control={viewModel.control}
          name="staffId"
          label={t('staffId')}
          icon="id-card-outline"
          autoCapitalize="characters"
          autoComplete="username"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={viewModel.focusPassword}
        />
        <FormField
          control={viewModel.control}
          name="password"
          label={t('password')}
          icon="lock-closed-outline"
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => viewModel.submitForm()}
        />
        <Button
          label={t('signIn')}
          isBusy={viewModel.isPending}
          onPress={viewModel.submitForm}
          style={styles.submit}
        />
        <AppText variant="metadata" color="secondary" align="center">
          {t('forgotPassword')}
        </AppText>
        <AppText
          variant="metadata"
          color="muted"
          align="center"
          style={styles.version}
        >
          {t('version', { version: viewModel.appVersion })}
        </AppText>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}
