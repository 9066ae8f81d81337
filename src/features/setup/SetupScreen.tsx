import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import type { ReactNode } from 'react';
import { object } from 'yup';

import { ActionScreen } from '../../common/async/ActionScreen';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import { FormSelectField, FormTextField } from '../../common/forms/FormFields';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import { useLocaleInfo } from '../../common/locale/localeHooks';
import {
  businessNameSchema,
  CURRENCY_OPTIONS,
  currencySchema,
  TRADE_OPTIONS,
  tradeSchema,
} from '../../common/profile/profileFields';
import { DEFAULT_CURRENCY } from '../../domain/money/currency';
import { getRegionPaperSize } from '../../domain/pdf/paperSize';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectJobSummaries } from '../../store/jobListSlice';
import { completeSetup } from '../../store/setupThunks';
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
  return (
    <Column>
      <NavigationRow
        icon={ArchiveRestore}
        label="Restore a backup"
        detail="Bring your jobs from another phone"
        onPress={() => router.navigate('/restore')}
      />
      <NavigationRow
        icon={ScanQrCode}
        label="Verify a certificate"
        detail="No setup needed"
        onPress={() => router.navigate('/verify')}
      />
    </Column>
  );
}

export function SetupScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const hasJobs = useAppSelector(selectJobSummaries).length > 0;
  const { regionCode, tempUnit } = useLocaleInfo();
  const { control, handleSubmit } = useSchemaForm(setupSchema, {
    businessName: '',
    trade: 'general',
    currency: DEFAULT_CURRENCY,
  });
  const setup = useAsyncAction(
    handleSubmit((values) => {
      const paperSize = getRegionPaperSize(regionCode);
      return dispatch(
        completeSetup({ ...OPTIONAL_PROFILE_DEFAULTS, ...values, tempUnit, paperSize }),
      );
    }),
  );

  return (
    <ActionScreen
      title="Set up your business"
      actionLabel="Continue"
      action={setup}
      canGoBack={false}
    >
      {hasJobs ? (
        <Notice
          tone="info"
          title="Jobs are already on this phone"
          message="Enter your business details again to open them. If a restore was interrupted, restore the backup again instead."
        />
      ) : (
        <WelcomeBanner />
      )}
      <FormTextField
        control={control}
        name="businessName"
        label="Business name"
        content="name"
        isLast
      />
      <FormSelectField control={control} name="trade" label="Trade" options={TRADE_OPTIONS} />
      <FormSelectField
        control={control}
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
      />
      <SetupAlternatives />
    </ActionScreen>
  );
}
