const INPUT_STYLE = {
  padding: 14,
  font: '17px Pretendard-Regular',
  border: '1px solid #8886',
  borderRadius: 12,
  background: 'none',
};

/** Formats `date` in `timeZone` as `YYYY-MM-DD HH:mm:ss`. */
const formatWallTime = (date, timeZone) =>
  date.toLocaleString('sv-SE', {timeZone});

const parseWallTime = (calendarDate, time) =>
  Date.parse(`${calendarDate}T${time}Z`);

/** The browser's date or time input, with the props of src/platform/DateTimePicker. */
const PreviewDateTimePicker = ({mode, value, timeZone, onChange}) => {
  const [calendarDate, time] = formatWallTime(value, timeZone).split(' ');
  const changeValue = ({target}) => {
    const wallTime =
      mode === 'date'
        ? parseWallTime(target.value, time)
        : parseWallTime(calendarDate, target.value);
    if (!Number.isNaN(wallTime)) {
      onChange(
        new Date(
          value.getTime() + wallTime - parseWallTime(calendarDate, time),
        ),
      );
    }
  };
  return (
    <input
      aria-label={`${mode} picker`}
      type={mode}
      defaultValue={mode === 'date' ? calendarDate : time.slice(0, 5)}
      onChange={changeValue}
      style={INPUT_STYLE}
    />
  );
};

export default PreviewDateTimePicker;
