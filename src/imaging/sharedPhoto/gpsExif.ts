import { type Bytes, concatBytes } from '../../domain/bytes';
import type { Coordinates } from '../../domain/photo/sharedPhoto';

const BYTE_TYPE = 1;
const ASCII_TYPE = 2;
const LONG_TYPE = 4;
const RATIONAL_TYPE = 5;
const GPS_DIRECTORY_TAG = 0x8825;
const GPS_TAGS = { version: 0, latRef: 1, lat: 2, lngRef: 3, lng: 4 };
const SECOND_DENOMINATOR = 10_000;

// Byte offsets from the start of the TIFF header.
const ROOT_DIRECTORY_OFFSET = 8;
const GPS_DIRECTORY_OFFSET = 26;
const LAT_OFFSET = 92;
const LNG_OFFSET = 116;

function encodeUint16(value: number): number[] {
  return [(value >>> 8) & 0xff, value & 0xff];
}

function encodeUint32(value: number): number[] {
  return [...encodeUint16(value >>> 16), ...encodeUint16(value)];
}

function encodeAscii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0));
}

/** `valueBytes` is four bytes: the value itself if it fits, and otherwise its offset. */
function encodeEntry(tag: number, type: number, count: number, valueBytes: number[]): number[] {
  return [...encodeUint16(tag), ...encodeUint16(type), ...encodeUint32(count), ...valueBytes];
}

function encodeDirectory(entries: number[][]): number[] {
  return [...encodeUint16(entries.length), ...entries.flat(), ...encodeUint32(0)];
}

/** Degrees, minutes and seconds, each as a numerator and a denominator. */
function encodeAngle(angleDeg: number): number[] {
  const unitsPerMinute = 60 * SECOND_DENOMINATOR;
  const units = Math.round(Math.abs(angleDeg) * 60 * unitsPerMinute);
  const minutes = Math.floor(units / unitsPerMinute);
  return [
    Math.floor(minutes / 60),
    1,
    minutes % 60,
    1,
    units % unitsPerMinute,
    SECOND_DENOMINATOR,
  ].flatMap(encodeUint32);
}

/** Returns `jpegBytes`, which must have no EXIF segment, with one that holds only the position. */
export function addGpsExif(jpegBytes: Bytes, { lat, lng }: Coordinates): Bytes {
  const payload = [
    ...encodeAscii('Exif\0\0'),
    ...encodeAscii('MM\0*'),
    ...encodeUint32(ROOT_DIRECTORY_OFFSET),
    ...encodeDirectory([
      encodeEntry(GPS_DIRECTORY_TAG, LONG_TYPE, 1, encodeUint32(GPS_DIRECTORY_OFFSET)),
    ]),
    ...encodeDirectory([
      encodeEntry(GPS_TAGS.version, BYTE_TYPE, 4, [2, 3, 0, 0]),
      encodeEntry(GPS_TAGS.latRef, ASCII_TYPE, 2, encodeAscii(lat < 0 ? 'S\0\0\0' : 'N\0\0\0')),
      encodeEntry(GPS_TAGS.lat, RATIONAL_TYPE, 3, encodeUint32(LAT_OFFSET)),
      encodeEntry(GPS_TAGS.lngRef, ASCII_TYPE, 2, encodeAscii(lng < 0 ? 'W\0\0\0' : 'E\0\0\0')),
      encodeEntry(GPS_TAGS.lng, RATIONAL_TYPE, 3, encodeUint32(LNG_OFFSET)),
    ]),
    ...encodeAngle(lat),
    ...encodeAngle(lng),
  ];
  const app1Segment = Uint8Array.from([
    0xff,
    0xe1,
    ...encodeUint16(payload.length + 2),
    ...payload,
  ]);
  return concatBytes([jpegBytes.subarray(0, 2), app1Segment, jpegBytes.subarray(2)]);
}
