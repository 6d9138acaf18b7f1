import { TextDecoder } from 'expo/src/winter/TextDecoder';

const BASE64_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

class TextEncoder {
  encode(text) {
    const byteString = unescape(encodeURIComponent(text));
    return Uint8Array.from(byteString, (character) => character.charCodeAt(0));
  }
}

function atob(base64) {
  return base64
    .replace(/=/g, '')
    .replace(/./g, (digit) => BASE64_ALPHABET.indexOf(digit).toString(2).padStart(6, '0'))
    .replace(/.{1,8}/g, (bits) => (bits.length < 8 ? '' : String.fromCharCode(parseInt(bits, 2))));
}

// On a phone Expo installs this TextDecoder, and React Native's newer Hermes has the other two.
Object.assign(globalThis, { TextDecoder, TextEncoder, atob });
