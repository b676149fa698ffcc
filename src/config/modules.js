/** The Ionicons name of each module flag. */
export const MODULE_ICONS = {
  approval: 'checkmark-circle',
  mail: 'mail',
  calendar: 'calendar',
  board: 'megaphone',
  contacts: 'people',
  ai: 'sparkles',
};

export const BOXES = ['pending', 'drafted', 'completed', 'rejected'];

export const BIOMETRIC_ICONS = {
  face: 'scan-outline',
  fingerprint: 'finger-print',
};
