export const FROZEN_PIN = '2468';

export const FROZEN_SETTINGS = {
  textSize: 'large',
  reduceMotion: true,
  lastMode: 'student',
  ageBand: '7-11',
  serverUrl: 'https://classroom.school.example',
  trustedAdult: 'Ms Okafor, in the library',
} as const;
