const looks = [
  {wall: '#B7AECB', hair: '#4A3224', skin: '#E9C0A0', top: '#5B4B8A', long: false},
  {wall: '#8FB3B5', hair: '#261F1C', skin: '#AB724B', top: '#14626B', long: true},
  {wall: '#BBA78C', hair: '#D8D8D4', skin: '#E4B795', top: '#42617A', long: false},
  {wall: '#C9B3B0', hair: '#9A4A26', skin: '#EFC7A8', top: '#7A3B52', long: true},
  {wall: '#A9B79A', hair: '#1C1613', skin: '#744832', top: '#2F4B6E', long: false},
];

/** A drawn person, for where there is no camera. */
export function portraitUrl(index: number) {
  const {wall, hair, skin, top, long} = looks[index % looks.length]!;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="640" viewBox="0 0 480 640">
    <path fill="${wall}" d="M0 0h480v640H0z"/>
    <rect x="340" y="60" width="110" height="150" rx="8" fill="#fff" opacity=".28"/>
    <rect x="135" y="145" width="210" height="${long ? 270 : 170}" rx="100" fill="${hair}"/>
    <path fill="${top}" d="M50 640c0-140 70-205 190-205s190 65 190 205z"/>
    <rect x="208" y="360" width="64" height="108" rx="32" fill="${skin}"/>
    <ellipse cx="240" cy="290" rx="86" ry="104" fill="${skin}"/>
    <path fill="${hair}" d="M148 262c4-120 180-120 184 0-40-16-74-38-96-56-20 22-52 44-88 56z"/>
    <g fill="#2B211C"><circle cx="208" cy="290" r="7"/><circle cx="272" cy="290" r="7"/></g>
    <path d="M212 336q28 24 56 0" fill="none" stroke="#4A251C" stroke-width="6" stroke-linecap="round"/>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
