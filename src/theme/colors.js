const WHITE = '#FFFFFF';

/** Colours that do not follow the theme: artwork, the camera view, QR codes and paper. */
const fixedColors = {
  onHeader: WHITE,
  onHeaderSecondary: '#C9D4DE',
  headerField: 'rgba(255, 255, 255, 0.13)',
  backdrop: 'rgba(8, 14, 20, 0.6)',
  camera: '#0E1720',
  cameraFrame: '#6FD68F',
  toastSuccess: '#6FD68F',
  toastInfo: '#7DB8F5',
  toastDanger: '#FF9095',
  paper: WHITE,
  ink: '#000000',
  parcelTop: '#FFC79E',
  parcelFront: '#F79B57',
  parcelSide: '#DB7428',
  parcelTape: '#FFF1E4',
  logoTop: '#FFB380',
  logoSide: '#F06000',
  mountain: '#2F506C',
  road: '#4A667E',
  transparent: 'transparent',
};

const lightStatusColors = {
  pending: { text: '#8A5A00', fill: '#FFF4D6' },
  waiting: { text: '#A8480B', fill: '#FFEDDF' },
  in_transit: { text: '#145DA0', fill: '#E3EEFC' },
  arrived: { text: '#0B6B72', fill: '#DDF4F4' },
  assigned: { text: '#5B3FB5', fill: '#EDE8FC' },
  out_for_delivery: { text: '#9C2A78', fill: '#FBE6F4' },
  delivered: { text: '#15702F', fill: '#E2F6E8' },
  cancelled: { text: '#565F6B', fill: '#ECEEF1' },
  returned: { text: '#B4232B', fill: '#FCE5E6' },
};

const DARK_TINT = '#203141';

const darkStatusColors = {
  pending: { text: '#F2C14E', fill: DARK_TINT },
  waiting: { text: '#FFA366', fill: DARK_TINT },
  in_transit: { text: '#7DB8F5', fill: DARK_TINT },
  arrived: { text: '#5FD0D6', fill: DARK_TINT },
  assigned: { text: '#B7A3FA', fill: DARK_TINT },
  out_for_delivery: { text: '#F29AD6', fill: DARK_TINT },
  delivered: { text: '#6FD68F', fill: DARK_TINT },
  cancelled: { text: '#AEB8C4', fill: DARK_TINT },
  returned: { text: '#FF9095', fill: DARK_TINT },
};

/** A tone is a text and fill pair, named by shipment status or by meaning. */
function createPalette(baseColors, statusColors) {
  return {
    colors: {
      ...fixedColors,
      ...baseColors,
      success: statusColors.delivered.text,
      warning: statusColors.pending.text,
      danger: statusColors.returned.text,
    },
    tones: {
      ...statusColors,
      neutral: { text: baseColors.primary, fill: baseColors.tint },
      muted: statusColors.cancelled,
      info: statusColors.in_transit,
      success: statusColors.delivered,
      warning: statusColors.pending,
      danger: statusColors.returned,
    },
  };
}

export const lightPalette = createPalette(
  {
    header: '#233E55',
    primary: '#233E55',
    onPrimary: WHITE,
    accent: '#F06000',
    onAccent: WHITE,
    background: '#F5F7FA',
    card: WHITE,
    raised: WHITE,
    toast: '#17232F',
    border: '#E5E7EB',
    outline: '#7C8794',
    tint: '#ECF1F7',
    text: '#111827',
    textSecondary: '#595A5C',
    placeholder: '#69707A',
    shadow: 'rgba(17, 24, 39, 0.06)',
    shadowStrong: 'rgba(17, 24, 39, 0.18)',
  },
  lightStatusColors,
);

export const darkPalette = createPalette(
  {
    header: '#1B3043',
    primary: '#9CC4EA',
    onPrimary: '#0E1720',
    accent: '#FF8A3D',
    onAccent: '#0E1720',
    background: '#0E1720',
    card: '#17232F',
    raised: '#33495E',
    toast: '#33495E',
    border: '#263646',
    outline: '#74879A',
    tint: DARK_TINT,
    text: '#EEF3F8',
    textSecondary: '#A3B2C1',
    placeholder: '#8596A7',
    shadow: 'rgba(0, 0, 0, 0.2)',
    shadowStrong: 'rgba(0, 0, 0, 0.45)',
  },
  darkStatusColors,
);
