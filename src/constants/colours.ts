const light = {
  page: '#F2F2F7',
  wash: '#FBEAE5',
  surface: '#FFFFFF',
  frost: 'rgba(255, 255, 255, 0.78)',
  well: '#E5E5EA',
  raised: '#FFFFFF',
  hairline: 'rgba(17, 17, 20, 0.2)',
  ink: '#111114',
  quiet: '#646469',
  don: '#C8321A',
  donTint: '#FBEDE9',
  onDon: '#FFFFFF',
  ka: '#1668C7',
  onTime: '#A9DBB9',
  knob: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.45)',
  night: '#26262A',
  onNight: '#FFFFFF',
};

export type ColourName = keyof typeof light;
export type Colours = Record<ColourName, string>;

const dark: Colours = {
  page: '#000000',
  wash: '#22100B',
  surface: '#1C1C1E',
  frost: 'rgba(32, 32, 35, 0.82)',
  well: '#2C2C2E',
  raised: '#545458',
  hairline: 'rgba(255, 255, 255, 0.2)',
  ink: '#FFFFFF',
  quiet: '#A0A0A7',
  don: '#FF7557',
  donTint: '#3B2623',
  onDon: '#22100B',
  ka: '#62AEFF',
  onTime: '#24613A',
  knob: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.65)',
  night: '#3A3A3E',
  onNight: '#FFFFFF',
};

export const COLOURS = { light, dark };
