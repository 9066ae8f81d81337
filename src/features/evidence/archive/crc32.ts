import { once } from 'es-toolkit';

// Without a JIT, the cost of CRC-32 is its number of array reads. Libraries read one input byte and
// one table entry for each byte. This reads one 32-bit word and two 16-bit table entries for four.

const REVERSED_POLYNOMIAL = 0xedb88320;
const HALF_WORD_VALUE_COUNT = 0x10000;
const WORD_BYTE_COUNT = 4;

/** Advances the CRC register over `bitCount` zero bits. */
function shiftRegister(register: number, bitCount: number): number {
  let result = register;
  for (let bitIndex = 0; bitIndex < bitCount; bitIndex++) {
    result = (result >>> 1) ^ (result & 1 ? REVERSED_POLYNOMIAL : 0);
  }
  return result;
}

/** Tabulates `shiftRegister` for each 16-bit value. It is linear, so each bit doubles the table. */
function createShiftTable(bitCount: number): Int32Array {
  const table = new Int32Array(HALF_WORD_VALUE_COUNT);
  for (let bitValue = 1; bitValue < HALF_WORD_VALUE_COUNT; bitValue *= 2) {
    const bitEntry = shiftRegister(bitValue, bitCount);
    table.set(
      table.subarray(0, bitValue).map((entry) => entry ^ bitEntry),
      bitValue,
    );
  }
  return table;
}

const getShiftTables = once(() => ({
  lowTable: createShiftTable(32),
  highTable: createShiftTable(16),
}));

/** Continues `previousCrc`, the CRC-32 of the preceding bytes. Assumes a little-endian CPU. */
export function calculateCrc32(bytes: Uint8Array, previousCrc = 0): number {
  const { lowTable, highTable } = getShiftTables();
  const wordCount = Math.floor(bytes.length / WORD_BYTE_COUNT);
  const alignedBytes = bytes.byteOffset % WORD_BYTE_COUNT === 0 ? bytes : new Uint8Array(bytes);
  const words = new Int32Array(alignedBytes.buffer, alignedBytes.byteOffset, wordCount);
  let register = ~previousCrc;
  for (let index = 0; index < wordCount; index++) {
    register ^= words[index] ?? 0;
    register = (lowTable[register & 0xffff] ?? 0) ^ (highTable[register >>> 16] ?? 0);
  }
  for (const byte of bytes.subarray(wordCount * WORD_BYTE_COUNT)) {
    register = shiftRegister(register ^ byte, 8);
  }
  return ~register >>> 0;
}
