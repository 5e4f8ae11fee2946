import { useContext, type ReactElement } from 'react';
import { FONT, RADIUS, SPACE } from '../../theme/scales.ts';
import { useTheme } from '../../theme/theme.ts';
import type { DateTimeInputProps } from './DateTimeInput.tsx';
import { SavingContext } from './SavingContext.ts';

export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps): ReactElement {
  const { colors } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      readOnly={useContext(SavingContext)}
      onChange={event => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: 48,
        padding: SPACE.sm,
        border: `1.5px solid ${colors.outline}`,
        borderRadius: RADIUS.control,
        background: colors.card,
        color: colors.text,
        font: `15px ${FONT.medium}`,
      }}
    />
  );
}
