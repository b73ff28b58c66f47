import { DARK_THEME, LIGHT_THEME } from './theme';

const LOGO_SIZE = 1024;

type LogoOptions = {
  background: 'none' | 'square' | 'rounded';
  /** Scale of the mark around the centre of the image. */
  markScale?: number;
  isMonochrome?: boolean;
};

const BACKGROUND_SVG = `
  <rect width="1024" height="1024" fill="url(#background)"/>
  <path d="M0 800C190 716 340 716 512 790S840 872 1024 770V1024H0Z" fill="${DARK_THEME.colors.accent}" opacity="0.28"/>
  <path d="M0 858C180 942 350 930 520 876S850 812 1024 900V1024H0Z" fill="${DARK_THEME.colors.accent}" opacity="0.5"/>`;

/** Returns the logo, a wave shaped like a W under a moon, as an SVG document. */
export function createLogoSvg({ background, markScale = 1, isMonochrome = false }: LogoOptions): string {
  const waveColor = isMonochrome ? '#FFFFFF' : LIGHT_THEME.colors.card;
  const moonColor = isMonochrome ? '#FFFFFF' : DARK_THEME.colors.warning;
  const markOffset = (LOGO_SIZE * (1 - markScale)) / 2;

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">
    <defs>
      <linearGradient id="background" x1="0" y1="0" x2="0.4" y2="1">
        <stop offset="0" stop-color="#0F2F44"/>
        <stop offset="1" stop-color="#0A8880"/>
      </linearGradient>
      <clipPath id="outline"><rect width="1024" height="1024" rx="${background === 'rounded' ? 236 : 0}"/></clipPath>
    </defs>
    <g clip-path="url(#outline)">${background === 'none' ? '' : BACKGROUND_SVG}</g>
    <g transform="translate(${markOffset} ${markOffset}) scale(${markScale})">
      <path d="M214 330C270 490 292 656 372 656C446 656 444 432 512 432S578 656 652 656C714 656 738 560 768 464"
        fill="none" stroke="${waveColor}" stroke-width="88" stroke-linecap="round"/>
      <circle cx="810" cy="332" r="56" fill="${moonColor}"/>
    </g>
  </svg>`;
}
