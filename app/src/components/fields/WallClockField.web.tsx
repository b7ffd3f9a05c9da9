import { useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../constants/theme.ts';
import { Field, useFieldFrameStyle } from './Field.tsx';
import type { WallClockFieldProps } from './wallClockParts.ts';

/** A date or a time of day, in the browser's own input, which brings its own icon. */
export function WallClockField({
  part,
  value,
  onChange,
  ...field
}: WallClockFieldProps): ReactNode {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useFieldFrameStyle(Boolean(field.error), isFocused);
  return (
    <Field {...field}>
      <View style={frameStyle}>
        <input
          type={part}
          // Without it, Chromium takes six digits for the year.
          max={part === 'date' ? '9999-12-31' : undefined}
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{ ...inputStyle, color: theme.text.primary }}
        />
      </View>
    </Field>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: 0,
  border: 'none',
  background: 'none',
  fontSize: '1rem',
  // react-native-web's font stack.
  fontFamily:
    '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};
