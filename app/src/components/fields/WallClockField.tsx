import DateTimePicker from '@react-native-community/datetimepicker';
import { getWallClock } from '@sagitta/core/time/zonedTime.ts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '../../constants/theme.ts';
import { formatCalendarDate, getLocale } from '../../utils/dateFormats.ts';
import { getDeviceTimezone } from '../../utils/getDeviceTimezone.ts';
import { Button } from '../Button.tsx';
import { Dialog } from '../Dialog.tsx';
import { PickerField } from './PickerField.tsx';
import {
  convertTimeToTimestamp,
  formatTimeOfDay,
  PART_ICONS,
  type WallClockFieldProps,
} from './wallClockParts.ts';

/** The picker runs in UTC, where no clock change of the device can skip a time. */
const PICKER_ZONE = 'UTC';

/** A date or a time of day, chosen with the platform's picker. */
export function WallClockField(props: WallClockFieldProps): ReactNode {
  const { part, value, onChange, ...field } = props;
  const formatValue = part === 'date' ? formatCalendarDate : formatTimeOfDay;
  return (
    <PickerField
      {...field}
      icon={PART_ICONS[part]}
      valueText={value ? formatValue(value) : undefined}
      renderPicker={(closePicker) => (
        <PlatformPicker {...props} onDismiss={closePicker} />
      )}
    />
  );
}

function PlatformPicker({
  label,
  part,
  value,
  onChange,
  onDismiss,
}: WallClockFieldProps & { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const [selection, setSelection] = useState(() => {
    const text = value || getWallClock(Date.now(), getDeviceTimezone())[part];
    return new Date(part === 'date' ? text : convertTimeToTimestamp(text));
  });
  const pickerProps = {
    mode: part,
    value: selection,
    timeZoneName: PICKER_ZONE,
    testID: 'platform-picker',
  };

  function confirmSelection(date: Date): void {
    onDismiss();
    onChange(getWallClock(date.getTime(), PICKER_ZONE)[part]);
  }

  // Android's picker is a dialog of its own, which a new handler would reset.
  const [androidHandlers] = useState({
    onValueChange: (_event: unknown, date: Date) => confirmSelection(date),
    onDismiss,
  });
  if (Platform.OS === 'android') {
    return <DateTimePicker {...pickerProps} {...androidHandlers} />;
  }
  return (
    <Dialog title={label} onDismiss={onDismiss}>
      <DateTimePicker
        {...pickerProps}
        display="spinner"
        locale={getLocale()}
        themeVariant={theme.isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelection(date)}
        style={styles.picker}
      />
      <Button
        label={t('common.done')}
        onPress={() => confirmSelection(selection)}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
