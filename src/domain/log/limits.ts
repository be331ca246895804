export const MAX_TYPE_NAME_LENGTH = 60;
export const MAX_RINK_LENGTH = 80;
export const MAX_LOG_NOTE_LENGTH = 2000;
export const MAX_ACTIVITY_COUNT = 30;
