// The phone's own picker for a date or a time of day. Values are plain text with no time zone, so
// the picker is run in UTC.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import type { Day } from '@core/model/fields';
import { locale } from '@/services/locale';
import * as format from '@/text/format';
import { PickerButton } from './PickerButton';

export interface MomentProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
  latest?: Day;
}

export function MomentInput({ label, mode, value, onChange, latest }: MomentProps) {
  const moment = mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`;
  const picker = {
    mode,
    value: new Date(moment),
    timeZoneName: 'UTC',
    maximumDate: latest ? new Date(`${latest}T12:00:00Z`) : undefined,
    onValueChange: (_: unknown, picked: Date) => {
      const text = picked.toISOString();
      onChange(mode === 'date' ? text.slice(0, 10) : text.slice(11, 16));
    },
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        style={styles.compact}
      />
    );
  }
  return (
    <PickerButton
      label={label}
      value={mode === 'date' ? format.date(value) : format.time(moment, 'UTC')}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: !!locale.uses24hourClock })}
    />
  );
}

const styles = StyleSheet.create({ compact: { alignSelf: 'flex-start' } });
