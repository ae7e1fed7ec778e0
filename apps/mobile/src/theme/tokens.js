export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };
export const radius = { sm: 12, md: 14, lg: 20, round: 999 };
export const MIN_TOUCH = 44;
export const PRESSED = { opacity: 0.6 };
export const RAISED = { boxShadow: '0 6px 16px rgba(15, 23, 42, 0.18)' };
export const MAX_FONT_SCALE = 2;
