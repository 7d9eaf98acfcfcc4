export const LABEL_SWATCHES = [
  { name: 'Red', color: '#E5534B' },
  { name: 'Orange', color: '#EE8A35' },
  { name: 'Yellow', color: '#E3B21E' },
  { name: 'Green', color: '#4BAE6C' },
  { name: 'Teal', color: '#2FA8A0' },
  { name: 'Blue', color: '#4A96CF' },
  { name: 'Purple', color: '#9566DD' },
  { name: 'Pink', color: '#E8639B' },
  { name: 'Brown', color: '#A67C52' },
  { name: 'Gray', color: '#8F8B80' },
] as const;
