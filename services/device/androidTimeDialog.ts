import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';

import { getUtcTimeOfDay, toUtcDate } from '@/domain/timeOfDay';
import type { TimeDialog } from '@/services/timeDialog';

export const androidTimeDialog: TimeDialog = {
  pickTime: (initialTime) =>
    new Promise((resolve, reject) => {
      DateTimePickerAndroid.open({
        mode: 'time',
        value: toUtcDate(initialTime),
        timeZoneName: 'UTC',
        is24Hour: getCalendars()[0].uses24hourClock ?? false,
        onValueChange: (_event, date) => resolve(getUtcTimeOfDay(date)),
        onDismiss: () => resolve(null),
        onError: reject,
      });
    }),
};
