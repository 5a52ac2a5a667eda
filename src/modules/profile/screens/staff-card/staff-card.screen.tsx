import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import {
  AppText,
  Avatar,
  Column,
  IconButton,
  Logo,
  Row,
  SPACING,
  useFormatters,
} from '../../../../shared';
import { StaffCode } from '../../components/staff-code.component';
import { useStyles } from './staff-card.style';
import { useStaffCardViewModel } from './staff-card.view-model';

/** The code's white margin and its countdown. */
const CODE_EXTRA_HEIGHT = 74;

export function StaffCardScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const styles = useStyles();
  const format = useFormatters();
  const { user, codeSize, isInForeground, isOnline, closeCard } =
    useStaffCardViewModel();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Row style={styles.bar}>
        <Logo size={34} />
        <AppText
          role="heading"
          variant="subheading"
          color="onNavy"
          style={styles.title}
        >
          {t('card.title')}
        </AppText>
        <IconButton
          icon="close"
          color="onNavy"
          label={t('common:actions.close')}
          onPress={closeCard}
          style={styles.closeButton}
        />
      </Row>
      <ScrollView contentContainerStyle={styles.content}>
        <Column style={styles.card}>
          <Column align="center" gap={SPACING.xs}>
            <Avatar user={user} size={72} />
            <AppText variant="heading" align="center">
              {user.name}
            </AppText>
            <AppText color="secondary" align="center">
              {format.joinParts(t(`common:roles.${user.role}`), user.staffId)}
            </AppText>
          </Column>
          <Column
            justify="center"
            style={{ minHeight: codeSize + CODE_EXTRA_HEIGHT }}
          >
            {/* Timers stop in the background, so a code left mounted could return expired. */}
            {isInForeground && <StaffCode size={codeSize} />}
          </Column>
        </Column>
        <AppText color="onNavySecondary" align="center">
          {isOnline && t('card.hint')}
        </AppText>
      </ScrollView>
    </SafeAreaView>
  );
}
