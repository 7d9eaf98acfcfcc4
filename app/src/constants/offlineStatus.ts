export const OFFLINE_STATE_APPEARANCES = {
  available: { label: 'Available offline', icon: 'checkmark-circle', color: 'success' },
  downloading: { label: 'Downloading', icon: 'arrow-down-circle-outline', color: 'accentText' },
  waitingForWifi: { label: 'Waiting for Wi-Fi', icon: 'time-outline', color: 'onSurfaceVariant' },
  waitingForServer: {
    label: 'Waiting for a connection',
    icon: 'time-outline',
    color: 'onSurfaceVariant',
  },
  failed: { label: 'Download failed', icon: 'alert-circle', color: 'danger' },
} as const;
