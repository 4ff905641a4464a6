import { useMutation } from '@tanstack/react-query';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { CurrencySheet } from '../../components/CurrencySheet';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { useShowToast } from '../../components/ToastProvider';
import { useHousehold, useIsOwner } from '../../hooks/useHousehold';
import { useHouseholdSettings } from '../../hooks/useHouseholdSettings';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { describeError } from '../../services/api';
import { useDevice } from '../../services/device';
import {
  formatCurrencyLabel,
  formatTimeZoneLabel,
  listTimeZoneOptions,
} from '../../utils/region';
import { formatHour, ReminderSheet } from './ReminderSheet';
import { SettingsSection } from './SettingsSection';

type SheetName = 'reminder' | 'currency' | 'timeZone';

export function PreferencesSection() {
  const household = useHousehold();
  const isOwner = useIsOwner();
  const { clock } = useDevice();
  const notificationPermission = useNotificationPermission();
  const { updateHousehold } = useHouseholdSettings();
  const showToast = useShowToast();
  const [sheet, setSheet] = useState<SheetName>();
  const closeSheet = () => setSheet(undefined);
  const update = useMutation({
    mutationFn: updateHousehold,
    onError: error =>
      showToast({ title: 'Not saved', message: describeError(error) }),
  });
  const { reminderHour, currency, timeZone } = {
    ...household,
    ...(update.isPending && update.variables),
  };

  function getEditProps(sheetName: SheetName) {
    return isOwner && { hasChevron: true, onPress: () => setSheet(sheetName) };
  }

  return (
    <>
      <SettingsSection
        title="Preferences"
        detail={isOwner ? undefined : 'Set by the owner'}
      >
        <ListRow
          icon={Bell}
          title="Expiry reminder"
          value={`Daily at ${formatHour(reminderHour)}`}
          {...getEditProps('reminder')}
        />
        {notificationPermission.isMissing && (
          <ListRow
            icon={BellOff}
            title="Turn on notifications"
            subtitle="For reminders and cooking timers"
            hasChevron
            onPress={notificationPermission.enable}
          />
        )}
        <ListRow
          icon={Banknote}
          title="Currency"
          value={formatCurrencyLabel(currency)}
          {...getEditProps('currency')}
        />
        <ListRow
          icon={Globe}
          title="Time zone"
          value={formatTimeZoneLabel(timeZone)}
          {...getEditProps('timeZone')}
        />
      </SettingsSection>
      {sheet === 'reminder' && (
        <ReminderSheet
          hour={reminderHour}
          onSelect={hour => update.mutate({ reminderHour: hour })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'currency' && (
        <CurrencySheet
          currency={currency}
          onSelect={value => update.mutate({ currency: value })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'timeZone' && (
        <OptionSheet
          title="Time zone"
          searchLabel="Search cities and countries"
          options={listTimeZoneOptions([timeZone, clock.getTimeZone()])}
          value={timeZone}
          onSelect={value => update.mutate({ timeZone: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
