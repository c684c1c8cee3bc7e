export default function OfflineBanner() {
  return null;
}
