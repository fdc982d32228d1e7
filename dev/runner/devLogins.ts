export interface DevLogin {
  displayName: string;
  phone: string;
  roles: string[];
}

/** Returns the members of the demo company. */
export async function fetchDevLogins(serverUrl: string): Promise<DevLogin[]> {
  const response = await fetch(`${serverUrl}/dev/logins`);
  if (!response.ok) {
    throw new Error(`GET /dev/logins returned status ${response.status}.`);
  }
  return (await response.json()) as DevLogin[];
}
