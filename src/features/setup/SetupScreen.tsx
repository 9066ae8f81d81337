import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import type { ReactNode } from 'react';
import { object } from 'yup';

import { ActionScreen } from '../../common/async/ActionScreen';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import { DiagnosticsRow } from '../../common/diagnostics/DiagnosticsRow';
import { FormSelectField, FormTextField } from '../../common/forms/FormFields';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import { useLocaleInfo } from '../../common/locale/localeHooks';
import { PrivacyRow } from '../../common/profile/PrivacyRow';
import {
  businessNameSchema,
  currencySchema,
  listCurrencyOptions,
  tradeSchema,
} from '../../common/profile/profileFields';
import { DEFAULT_CURRENCY } from '../../domain/money/currency';
import { getRegionPaperSize } from '../../domain/pdf/paperSize';
import { TRADE_LABELS } from '../../domain/profile/trade';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectJobSummaries } from '../../store/jobListSlice';
import { confirmOwnerBeforeSetup } from '../../store/lockThunks';
import { completeSetup } from '../../store/setupThunks';
import { listOptions } from '../../ui/ChoiceGroup';
import { IconButton } from '../../ui/IconButton';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { NavigationRow } from '../../ui/NavigationRow';
import { Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stacks';
import { WelcomeBanner } from './WelcomeBanner';

const setupSchema = object({
  businessName: businessNameSchema,
  trade: tradeSchema,
  currency: currencySchema,
});

const OPTIONAL_PROFILE_DEFAULTS = {
  phone: '',
  email: '',
  address: '',
  licenseNumber: '',
  defaultRate: null,
};

function SetupAlternatives(): ReactNode {
  const t = useTranslator();
  return (
    <Column>
      <NavigationRow
        icon={ArchiveRestore}
        label={t('Restore a backup')}
        detail={t('Bring your jobs from another phone')}
        onPress={() => router.navigate('/restore')}
      />
      <NavigationRow
        icon={ScanQrCode}
        label={t('Verify a certificate')}
        detail={t('No setup needed')}
        onPress={() => router.navigate('/verify')}
      />
      <PrivacyRow />
    </Column>
  );
}

export function SetupScreen(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const hasJobs = useAppSelector(selectJobSummaries).length > 0;
  const { regionCode, tempUnit } = useLocaleInfo();
  const { control, handleSubmit } = useSchemaForm(setupSchema, {
    businessName: '',
    trade: 'general',
    currency: DEFAULT_CURRENCY,
  });
  const setup = useAsyncAction(
    handleSubmit(async (values) => {
      if (!(await dispatch(confirmOwnerBeforeSetup()))) return;
      const paperSize = getRegionPaperSize(regionCode);
      await dispatch(
        completeSetup({ ...OPTIONAL_PROFILE_DEFAULTS, ...values, tempUnit, paperSize }),
      );
    }),
  );

  return (
    <ActionScreen
      title={t('Set up your business')}
      actionLabel={t('Continue')}
      action={setup}
      canGoBack={false}
      headerActions={
        <IconButton
          icon={ScanQrCode}
          color="textOnDark"
          accessibilityLabel={t('Verify')}
          onPress={() => router.navigate('/verify')}
        />
      }
    >
      {hasJobs ? (
        <Notice
          tone="info"
          title={t('Jobs are already on this phone')}
          message={t(
            'Enter your business details again to open them. If a restore was interrupted, restore the backup again instead.',
          )}
        />
      ) : (
        <WelcomeBanner />
      )}
      {setup.errorMessage !== null && <DiagnosticsRow />}
      <FormTextField
        control={control}
        name="businessName"
        label={t('Business name')}
        content="name"
        isLast
      />
      <FormSelectField
        control={control}
        name="trade"
        label={t('Trade')}
        options={listOptions(TRADE_LABELS, t)}
      />
      <FormSelectField
        control={control}
        name="currency"
        label={t('Currency')}
        options={listCurrencyOptions(locale)}
      />
      <SetupAlternatives />
    </ActionScreen>
  );
}
