export const SCREEN_MARGIN = 16;
export const AVATAR_SIZE = 34;
export const REPLY_AVATAR_SIZE = 26;
export const AVATAR_GAP = 10;
export const REPLY_INDENT = AVATAR_SIZE + AVATAR_GAP;
export const ROW_PADDING = 8;
export const CONNECTOR_WIDTH = 2;
