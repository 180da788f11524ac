const BAR_WIDTHS = [...'1112121311321122131111112312113213211221111'].map(Number);

function createSceneUri(shapes: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 400" width="400" height="400"><rect width="400" height="400" fill="#4a3b31"/>${shapes}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

/** What the fake camera sees. */
export const SCENE_URIS = {
  plate: createSceneUri(`
    <circle cx="200" cy="200" r="135" fill="#f6f3ee"/><circle cx="200" cy="200" r="108" fill="#e9e4db"/>
    <circle cx="160" cy="168" r="48" fill="#fffdf6"/>
    <g transform="rotate(-18 205 250)"><rect x="135" y="222" width="140" height="56" rx="28" fill="#d19a58"/>
    <path d="M170 232v36m24-36v36m24-36v36m24-36v36" stroke="#8c5a2b" stroke-width="5" stroke-linecap="round"/></g>
    <g fill="#4c8f3f"><circle cx="238" cy="142" r="20"/><circle cx="264" cy="168" r="21"/><circle cx="234" cy="178" r="18"/></g>`),
  packet: createSceneUri(`
    <rect x="70" y="40" width="260" height="330" rx="18" fill="#b8442c"/>
    <rect x="108" y="155" width="184" height="90" rx="8" fill="#fff"/>
    <path d="M124 200h152" stroke="#111" stroke-width="62" stroke-dasharray="${BAR_WIDTHS.map((width) => width * 2.3).join(' ')}"/>`),
};
