import { Platform } from 'react-native';

export const palettes = {
  light: {
    ground: '#F7F3EA',
    paper: '#FFFDF8',
    ink: '#25302E',
    softInk: '#56615E',
    line: '#DDD6C6',
    edge: '#7C8480',
    notice: '#75500F',
    noticeWash: '#F7E9C8',
    scrim: '#25302E99',
    teacher: { accent: '#2C5F5A', wash: '#DFECE7', pictureGround: '#DFECE7' },
    student: { accent: '#4A5591', wash: '#E5E7F5', pictureGround: '#E5E7F5' },
  },
  dark: {
    ground: '#1C1F1E',
    paper: '#272B2A',
    ink: '#EFEBE1',
    softInk: '#B5BCB7',
    line: '#3D4341',
    edge: '#8B938F',
    notice: '#EBC984',
    noticeWash: '#40361F',
    scrim: '#000000B3',
    // Pictures have black outlines, so their squares stay light.
    teacher: { accent: '#93CBC1', wash: '#263B38', pictureGround: '#CBDDD6' },
    student: { accent: '#B4BCF0', wash: '#30344D', pictureGround: '#D2D5EA' },
  },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };
export const radius = { control: 10, sheet: 16 };
export const OUTLINE = 1.5;
export const LINE_HEIGHT = 1.45;
export const textSizes = { hint: 14, body: 17, heading: 20, title: 28 };

export const widths = { cramped: 280, phone: 600, text: 680, twoColumns: 900, page: 1180 };

// A browser needs a fallback for the scripts that Lexend lacks. A phone finds its own.
const family = (name: string) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);
export const fonts = { regular: family('Lexend_400Regular'), strong: family('Lexend_600SemiBold') };
