declare module 'dicom-character-set' {
  export const characterSets: Record<string, unknown>;
  export function convertBytes(
    specificCharacterSet: string,
    bytes: Uint8Array,
    options: { vr: string },
  ): string;
}
