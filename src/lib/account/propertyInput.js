/** "1500", "900" and "15" are times too, so that a number pad is enough. */
function asTime(typed) {
  const [, hours, minutes = "00"] =
    /^(\d{1,2})(?:[:.]?(\d\d))?$/.exec(typed.trim()) ?? [];
  return hours ? `${hours.padStart(2, "0")}:${minutes}` : typed;
}

export const toProperty = (values) => ({
  ...values,
  checkInTime: asTime(values.checkInTime),
  checkOutTime: asTime(values.checkOutTime),
});
