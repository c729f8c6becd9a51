import { type CSSProperties, useState } from 'react';
import { getTimeOfDay } from '../../src/plans/schedule/wallTime';
import type { TimePickerProps } from '../../src/ui/PlatformViews';
import { colors, fonts, radii } from '../../src/ui/theme';
import { TimePickerSheet } from '../../src/ui/TimePickerSheet';

const listPaddedNumbers = (length: number) =>
  Array.from({ length }, (_, value) => String(value).padStart(2, '0'));

const MINUTES = listPaddedNumbers(60);
const HOURS_24 = listPaddedNumbers(24);
const HOURS_12 = Array.from({ length: 12 }, (_, hour) => String(hour || 12));

const ROW_STYLE: CSSProperties = {
  display: 'flex',
  alignItems: 'center',
  gap: 8,
  padding: '20px 0',
  font: `52px ${fonts.display}`,
};

const SELECT_STYLE: CSSProperties = {
  appearance: 'none',
  width: 84,
  height: 84,
  border: 0,
  borderRadius: radii.medium,
  background: colors.surfaceRaised,
  color: colors.textPrimary,
  font: 'inherit',
  textAlign: 'center',
  cursor: 'pointer',
};

interface SelectProps {
  label: string;
  options: string[];
  selectedIndex: number;
  onChange: (selectedIndex: number) => void;
}

function Select({ label, options, selectedIndex, onChange }: SelectProps) {
  return (
    <select
      aria-label={label}
      value={options[selectedIndex]}
      onChange={({ target }) => onChange(target.selectedIndex)}
      style={SELECT_STYLE}
    >
      {options.map((option) => (
        <option key={option} style={{ fontSize: 20 }}>
          {option}
        </option>
      ))}
    </select>
  );
}

/** Stands in for the native picker, which has no web build. */
export function PreviewTimePicker({
  initialWallMs,
  is24HourClock,
  onConfirm,
  onCancel,
}: TimePickerProps) {
  const [{ hour, minute }, setTime] = useState(() => getTimeOfDay(initialWallMs));
  const hours = is24HourClock ? HOURS_24 : HOURS_12;
  const hourIndex = hour % hours.length;
  const periodIndex = Math.floor(hour / hours.length);
  return (
    <TimePickerSheet onConfirm={() => onConfirm({ hour, minute })} onCancel={onCancel}>
      <div style={ROW_STYLE}>
        <Select
          label="Hour"
          options={hours}
          selectedIndex={hourIndex}
          onChange={(index) => setTime({ hour: periodIndex * 12 + index, minute })}
        />
        :
        <Select
          label="Minute"
          options={MINUTES}
          selectedIndex={minute}
          onChange={(index) => setTime({ hour, minute: index })}
        />
        {!is24HourClock && (
          <Select
            label="AM or PM"
            options={['AM', 'PM']}
            selectedIndex={periodIndex}
            onChange={(index) => setTime({ hour: index * 12 + hourIndex, minute })}
          />
        )}
      </div>
    </TimePickerSheet>
  );
}
