import type { DeviceServices } from '../../ports/DeviceServices';
import type { Session } from '../session/SessionStore';

/** The `Date` header has whole seconds and arrives late, so a smaller offset is noise. */
const MIN_OFFSET_MS = 5_000;
/** A longer round trip, as when the OS suspends the app meanwhile, would count as an offset. */
const MAX_ROUND_TRIP_MS = 4_000;

function getStorageKey(serverUrl: string): string {
  return `clock-offset/${serverUrl}`;
}

/** Stores how far the server's clock is ahead of the phone's. Rejects when offline. */
export async function measureClockOffset(
  { keyValueStore }: DeviceServices,
  { connection, serverUrl }: Pick<Session, 'connection' | 'serverUrl'>,
): Promise<void> {
  const sentAtMs = Date.now();
  const { data, response } = await connection.api.GET('/health');
  const serverTime =
    data?.service === 'mortise' && response.headers.get('Date');
  if (serverTime && Date.now() - sentAtMs <= MAX_ROUND_TRIP_MS) {
    const offsetMs = Date.parse(serverTime) - Date.now();
    await keyValueStore.setItem(
      getStorageKey(serverUrl),
      String(Math.abs(offsetMs) >= MIN_OFFSET_MS ? offsetMs : 0),
    );
  }
}

/** Returns the phone's time, corrected by the last measured offset. */
export async function getServerTime(
  { keyValueStore }: DeviceServices,
  serverUrl: string,
): Promise<Date> {
  const offsetMs = Number(
    await keyValueStore.getItem(getStorageKey(serverUrl)),
  );
  return new Date(Date.now() + offsetMs);
}
