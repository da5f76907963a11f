const dark = {
  screen: '#000000',
  card: '#0E0E10',
  chip: '#141414',
  header: '#050505',
  hairline: '#26262A',
  outline: '#6E6E73',
  text: '#FFFFFF',
  muted: '#9B9B9B',
  accent: '#C91D24',
  chosen: '#E11D25',
  onAccent: '#FFFFFF',
  accentText: '#FF5B57',
  accentSoft: '#32171C',
  accentEdge: '#7A1519',
  rule: '#FF1F26',
  glow: '#FF141459',
  gold: '#F1D48D',
  goldSoft: '#2A2210',
  win: '#00C95E',
  winSoft: '#06240F',
  scrim: '#000000C4',
};

export type Palette = typeof dark;

const light: Palette = {
  screen: '#F6F4F2',
  card: '#FFFFFF',
  chip: '#EFECE9',
  header: '#FFFFFF',
  hairline: '#DEDAD6',
  outline: '#7F7F86',
  text: '#15161B',
  muted: '#5F6066',
  accent: '#C91D24',
  chosen: '#C91D24',
  onAccent: '#FFFFFF',
  accentText: '#B8181F',
  accentSoft: '#FAE9EA',
  accentEdge: '#E3A0A3',
  rule: '#C91D24',
  glow: '#C91D242E',
  gold: '#7A5A00',
  goldSoft: '#FBF1D6',
  win: '#0B6E3A',
  winSoft: '#E2F4E9',
  scrim: '#15161B8C',
};

export const palettes = {dark, light};
export type Scheme = keyof typeof palettes;

/** Colours that are the same in both schemes. */
export const fixedColors = {
  heroFill: ['#650606', '#BB140D', '#770707'],
  heroEdge: '#FF4229',
  heroLabel: '#F1D48D',
  ink: '#111111',
  unlit: '#1C1C20',
  white: '#FFFFFF',
  caromYellow: '#DBCA0D',
  caromRed: '#E11D25',
  ball8: '#38383C',
  ball9: '#E8B400',
  ball10: '#0A62E0',
};
