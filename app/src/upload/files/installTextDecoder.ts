import { TextDecoder } from '@exodus/bytes/encoding.js';

// Hermes lacks the legacy encodings of DICOM's character sets (PS3.3 C.12.1.1.2).
Object.assign(globalThis, { TextDecoder });
