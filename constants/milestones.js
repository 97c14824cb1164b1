export const MILESTONE_DAYS = [1, 3, 7, 14, 30, 60, 90, 180, 365];
