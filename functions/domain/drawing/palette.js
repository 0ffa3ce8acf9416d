// Teal marks the working body part and its movement, so no character wears it otherwise.
export const PALETTE = {
  background: '#E8F7FA',
  spotlight: '#F7FCFD',
  floor: '#D5EBF0',
  wall: '#C9D8DF',
  shadow: '#BFDCE3',
  startPose: '#B8E4EE',
  highlight: '#159BB3',
  highlightShade: '#0B7285',
  accent: '#5DBCD2',
  arrow: '#005F73',
  ink: '#1A2B32',
  metal: '#74868F',
  white: '#FFFFFF',
  surface: '#F4F7F8',
  surfaceEdge: '#B4C4CB',
  wood: '#D9B283',
  woodShade: '#B98E5E',
  mat: '#A9BFCB',
  matShade: '#8CA5B3',
  cloth: '#FFE082',
  clothShade: '#D9A93A',
  red: '#DB5A48',
  green: '#5C9A5F',
  mouth: '#54202A',
  tongue: '#EE8C93',
  tongueShade: '#C95F6C',
};

const SKIN_TONES = {
  light: {
    skin: '#F4CDB2',
    skinShade: '#E0AE90',
    skinLine: '#B97F62',
    lips: '#CC6F6C',
    cheeks: '#F2B9A2',
  },
  golden: {
    skin: '#E8B98C',
    skinShade: '#D29E70',
    skinLine: '#A56F45',
    lips: '#BF655C',
    cheeks: '#E6A77F',
  },
  brown: {
    skin: '#C68B5F',
    skinShade: '#AD734A',
    skinLine: '#7E4D2D',
    lips: '#A04E48',
    cheeks: '#C67C58',
  },
  dark: {
    skin: '#93603F',
    skinShade: '#7A4C30',
    skinLine: '#4F2E1B',
    lips: '#743634',
    cheeks: '#9E5C42',
  },
};

const SHIRTS = {
  coral: { shirt: '#EE8F7A', shirtShade: '#D2705C' },
  mustard: { shirt: '#F0C05A', shirtShade: '#D09E36' },
  lilac: { shirt: '#B39DD6', shirtShade: '#927ABA' },
  sage: { shirt: '#A5BE84', shirtShade: '#829E60' },
  rose: { shirt: '#DE8FA9', shirtShade: '#BF6C89' },
  orange: { shirt: '#EDA266', shirtShade: '#CE8144' },
};

const TROUSERS = {
  slate: { trousers: '#55657A', trousersShade: '#3D4A5C' },
  charcoal: { trousers: '#5C5F6B', trousersShade: '#42444F' },
};

export const CHARACTERS = {
  ruth: {
    ...SKIN_TONES.light,
    ...SHIRTS.coral,
    ...TROUSERS.slate,
    hair: '#AEB4BC',
    hairStyle: 'bun',
    hasGlasses: true,
  },
  walter: {
    ...SKIN_TONES.dark,
    ...SHIRTS.mustard,
    ...TROUSERS.charcoal,
    hair: '#B9BDC2',
    hairStyle: 'receding',
  },
  elena: {
    ...SKIN_TONES.brown,
    ...SHIRTS.lilac,
    ...TROUSERS.slate,
    hair: '#3A2A26',
    hairStyle: 'bob',
  },
  ken: {
    ...SKIN_TONES.golden,
    ...SHIRTS.sage,
    ...TROUSERS.charcoal,
    hair: '#666C75',
    hairStyle: 'short',
    hasGlasses: true,
  },
  joy: {
    ...SKIN_TONES.dark,
    ...SHIRTS.rose,
    ...TROUSERS.slate,
    hair: '#2B2226',
    hairStyle: 'curly',
  },
  sam: {
    ...SKIN_TONES.light,
    ...SHIRTS.orange,
    ...TROUSERS.slate,
    hair: '#77502F',
    hairStyle: 'short',
  },
};
