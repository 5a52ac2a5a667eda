import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  FilterChips,
  FormField,
  OptionTiles,
  Row,
  Sheet,
  toFils,
  useFormatters,
  useOpenCount,
  useTheme,
} from '../../../../shared';
import { AccountDuesWarning, useRecentAccounts } from '../../../dues';
import { FARE_METHODS, METHOD_APPEARANCES } from '../../fare.constant';
import { OTHER_AMOUNT, useAddFareViewModel } from './add-fare.view-model';

interface AddFareSheetProps {
  isOpen: boolean;
  onClose(): void;
  tripId: string;
}

export function AddFareSheet(props: AddFareSheetProps): ReactElement | null {
  const openCount = useOpenCount(props.isOpen);
  return openCount > 0 ? <AddFareForm key={openCount} {...props} /> : null;
}

function AddFareForm({
  isOpen,
  onClose,
  tripId,
}: AddFareSheetProps): ReactElement {
  const { t } = useTranslation(['fare', 'common']);
  const format = useFormatters();
  const { isRtl } = useTheme();
  const recentAccounts = useRecentAccounts();
  const viewModel = useAddFareViewModel(tripId, onClose);
  const { control, method, preset } = viewModel;
  return (
    <Sheet
      isOpen={isOpen}
      isPersistent={method === 'postpaid' || preset === OTHER_AMOUNT}
      title={t('addFare')}
      onClose={viewModel.requestClose}
    >
      <OptionTiles
        value={method}
        onChange={viewModel.selectMethod}
        options={FARE_METHODS.map(value => ({
          value,
          label: t(`methods.${value}`),
          icon: METHOD_APPEARANCES[value].icon,
        }))}
      />
      {preset === OTHER_AMOUNT ? (
        <FormField
          autoFocus
          control={control}
          name="amount"
          label={t('amount')}
          placeholder="0.00"
          keyboardType="decimal-pad"
        />
      ) : (
        <Row
          align="baseline"
          justify="center"
          gap={6}
          style={isRtl && styles.currencyLast}
        >
          <AppText variant="subheading" color="secondary">
            {t('common:units.currency')}
          </AppText>
          <AppText variant="amount">
            {format.formatAmount(toFils(preset))}
          </AppText>
        </Row>
      )}
      <OptionTiles
        value={preset}
        onChange={viewModel.selectPreset}
        options={[
          ...viewModel.farePresets.map(value => ({ value, label: value })),
          { value: OTHER_AMOUNT, label: t('otherAmount') },
        ]}
      />
      {method === 'postpaid' && (
        <>
          <FormField
            control={control}
            name="accountRef"
            label={t('accountRef')}
            icon="person-circle-outline"
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={viewModel.maxAccountRefLength}
            returnKeyType="done"
          />
          {viewModel.accountRef === '' && recentAccounts.length > 0 && (
            <FilterChips
              options={recentAccounts.map(value => ({ value, label: value }))}
              onChange={viewModel.selectAccount}
            />
          )}
          <AccountDuesWarning accountRef={viewModel.accountRef} />
        </>
      )}
      <Button
        label={t(`save.${method}`)}
        isBusy={viewModel.isSaving}
        onPress={viewModel.saveFare}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  currencyLast: { flexDirection: 'row-reverse' },
});
