import { useState, type ReactElement } from 'react';
import { DatePickerSheet } from '@keel/app/src/components/goals/DatePickerSheet';
import type { DatePickerProps } from '@keel/app/src/services/datePicker';
import { fontFamilies, radii, typography, useTheme } from '@keel/app/src/theme';

/** Stands in for the native picker in the browser preview. HTML uses the same value formats. */
export function BrowserDatePicker({
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [draftValue, setDraftValue] = useState(initialValue);

  return (
    <DatePickerSheet
      mode={mode}
      onConfirm={() => onConfirm(draftValue || initialValue)}
      onCancel={onCancel}
    >
      <input
        type={mode}
        aria-label={mode === 'date' ? 'Chosen date' : 'Chosen time'}
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={draftValue}
        onChange={(event) => setDraftValue(event.target.value)}
        style={{
          margin: 12,
          padding: 12,
          border: `1px solid ${colors.controlBorder}`,
          borderRadius: radii.tile,
          background: colors.background,
          color: colors.text,
          colorScheme: scheme,
          fontFamily: fontFamilies.regular,
          fontSize: typography.body.fontSize,
        }}
      />
    </DatePickerSheet>
  );
}
