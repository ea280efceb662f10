export const DEV_API_URL = process.env.EXPO_PUBLIC_API_URL || "http://localhost:3000";

const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1"];

/** On a phone, a loopback host is the phone itself, so it is replaced with the host of Metro. */
export const resolveApiUrl = (apiUrl: string, metroHostUri: string | undefined): string => {
  const { hostname } = new URL(apiUrl);
  if (metroHostUri === undefined || !LOOPBACK_HOSTNAMES.includes(hostname)) {
    return apiUrl;
  }
  return apiUrl.replace(hostname, new URL(`http://${metroHostUri}`).hostname);
};
