import { PALETTE } from '../palette.js';

/** Colors the parts named in `highlight` teal, and shades the far side in the side view. */
export const getFigureColors = ({ character, highlight, view }) => {
  const lit = { ...character, highlight: PALETTE.highlight, shoe: PALETTE.white };
  const shaded = {
    skin: character.skinShade,
    shirt: character.shirtShade,
    trousers: character.trousersShade,
    highlight: PALETTE.highlightShade,
    shoe: PALETTE.floor,
  };
  const getColor = (tones, part, garment) =>
    highlight.includes(part) ? tones.highlight : tones[garment];
  const getSideColors = (side, tones) => ({
    skin: tones.skin,
    skinOutline: character.skinLine,
    shoe: tones.shoe,
    thigh: getColor(tones, `${side}Thigh`, 'trousers'),
    shin: getColor(tones, `${side}Shin`, 'trousers'),
    thighShade: getColor(shaded, `${side}Thigh`, 'trousers'),
    shinShade: getColor(shaded, `${side}Shin`, 'trousers'),
    sleeve: getColor(tones, `${side}Arm`, 'shirt'),
    sleeveOutline: getColor(shaded, `${side}Arm`, 'shirt'),
  });
  return {
    trunk: getColor(lit, 'trunk', 'shirt'),
    trunkOutline: getColor(shaded, 'trunk', 'shirt'),
    near: getSideColors('near', lit),
    far: getSideColors('far', view === 'front' ? lit : shaded),
  };
};
