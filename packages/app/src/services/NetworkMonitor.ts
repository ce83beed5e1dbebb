/** What the phone reports. A connection can be reported and still carry nothing. */
export interface NetworkMonitor {
  isOnline: () => boolean;
  subscribe: (listener: () => void) => () => void;
}
