export function PeakHourOffer() {
  return null;
}
