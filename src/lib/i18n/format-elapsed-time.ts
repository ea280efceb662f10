import { secondsInHour, secondsInMinute } from "date-fns/constants";

const padDigits = (value: number): string => String(value).padStart(2, "0");

/** "07:05", or "1:07:05" from the first hour. */
export const formatElapsedTime = (elapsedSeconds: number): string => {
  const hours = Math.floor(elapsedSeconds / secondsInHour);
  const minutes = Math.floor((elapsedSeconds % secondsInHour) / secondsInMinute);
  const minutesAndSeconds = `${padDigits(minutes)}:${padDigits(elapsedSeconds % secondsInMinute)}`;
  return hours === 0 ? minutesAndSeconds : `${hours}:${minutesAndSeconds}`;
};
